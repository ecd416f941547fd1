export { TodaySectionScreen as default } from '../../src/features/today/TodaySectionScreen'
