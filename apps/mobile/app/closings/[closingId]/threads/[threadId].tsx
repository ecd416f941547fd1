export { ThreadScreen as default } from '../../../../src/features/threads/ThreadScreen'
