import { expect, it } from 'vitest'
import { describeAnchor } from './describe-schedule'

it.each([
  [null, null, 'calendar', null],
  ['funding', 0, 'calendar', 'Day of funding'],
  ['funding', -1, 'business', '1 business day before funding'],
  ['signing', -3, 'disclosure', '3 disclosure days before signing'],
  ['signing', -5, 'rolling', '5 days before signing, or the previous business day'],
  ['effective', 3, 'rolling', '3 days after the effective date, or the next business day'],
])('describes anchor %s, offset %s, %s counting', (anchorDate, offsetDays, counting, expected) => {
  expect(describeAnchor({ anchorDate, offsetDays, counting })).toBe(expected)
})
