export { EditClosingScreen as default } from '../../../src/features/closing-form/EditClosingScreen'
