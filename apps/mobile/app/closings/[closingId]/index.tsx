export { ClosingScreen as default } from '../../../src/features/closings/ClosingScreen'
