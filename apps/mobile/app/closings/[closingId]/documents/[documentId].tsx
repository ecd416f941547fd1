export { DocumentScreen as default } from '../../../../src/features/documents/DocumentScreen'
