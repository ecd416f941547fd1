export { NewClosingScreen as default } from '../../src/features/closing-form/NewClosingScreen'
