export { ClosingsTab as default } from '../../src/features/navigation/SidePanes'
