export { KeyDateScreen as default } from '../../../../src/features/timeline/KeyDateScreen'
