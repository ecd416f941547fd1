export { ThreadsTab as default } from '../../src/features/navigation/SidePanes'
