import { describe, expect, it } from 'vitest'
import { countDays, describeNonBusinessDay } from './count-days'

const PUBLISHED_EXAMPLES = [
  // https://www.texasrealestate.com/advice-for-texas-realtors/article/do-you-know-how-to-count-contract-days
  ['2014-11-22', 10, 'calendar', 'texas', '2014-12-02'],
  // https://realestatebottomline.wordpress.com/2014/07/18/how-do-i-count-contract-days/
  ['2014-07-01', 10, 'calendar', 'texas', '2014-07-11'],
  // https://www.birchhaven.com/resources/florida-residential-real-estate-contract-deadlines-understood
  ['2026-07-01', 3, 'rolling', 'federal', '2026-07-06'],
  ['2026-08-01', 0, 'rolling', 'federal', '2026-08-03'],
  // https://evergreenrealtyblog.wordpress.com/2015/07/24/counting-days-in-a-purchase-contract/
  ['2015-05-20', 1, 'rolling', 'federal', '2015-05-21'],
  // https://newrezcorrespondent.com/bulletins/bulletin-2024-060-rescissions-disbursements-for-columbus-day-holiday
  ['2024-10-12', -3, 'disclosure', 'federal', '2024-10-09'],
  ['2024-10-11', 3, 'disclosure', 'federal', '2024-10-16'],
  // https://newrezcorrespondent.com/bulletins/bulletin-2022-064-rescissions-disbursements-for-labor-day-holiday-2022
  ['2022-09-03', -3, 'disclosure', 'federal', '2022-08-31'],
  // https://newrezcorrespondent.com/bulletins/bulletin-2024-008-rescissions-disbursements-for-presidents-day-holiday-2024
  ['2024-02-17', -3, 'disclosure', 'federal', '2024-02-14'],
  // https://newrezcorrespondent.com/co-issue-bulletins/bulletin-2024-005-rescissions-disbursements-for-juneteenth-2024-fhlb-chi
  ['2024-06-18', -3, 'disclosure', 'federal', '2024-06-14'],
  ['2024-06-15', 3, 'disclosure', 'federal', '2024-06-20'],
  // https://www.carringtonwholesale.com/2021/06/18/juneteenth-national-independence-day-and-key-compliance-dates/
  ['2021-06-22', -3, 'disclosure', 'federal', '2021-06-17'],
  // https://bankingjournal.aba.com/2026/06/compliance-question-is-july-3-a-business-day-for-right-of-rescission-purposes/
  ['2026-07-02', 1, 'disclosure', 'federal', '2026-07-03'],
  // https://compliancealliance.com/news-events/newsletter/december-2022-newsletters-2/the-business-days-of-christmas-new-years/
  ['2023-01-01', 1, 'disclosure', 'federal', '2023-01-02'],
] as const

describe('countDays', () => {
  it.each(PUBLISHED_EXAMPLES)(
    'matches the published example %s %i %s (%s)',
    (from, days, counting, holidays, expected) => {
      expect(countDays({ from, days, counting, holidays })).toBe(expected)
    },
  )

  it('leaves a calendar count on a holiday', () => {
    expect(countDays({ from: '2027-11-04', days: 21, holidays: 'texas' })).toBe('2027-11-25')
  })

  it.each([
    ['federal', '2027-11-26'],
    ['texas', '2027-11-29'],
  ] as const)('rolls Thanksgiving forward with %s holidays to %s', (holidays, expected) => {
    expect(countDays({ from: '2027-11-22', days: 3, counting: 'rolling', holidays })).toBe(expected)
  })

  it('rolls a backward count to the earlier business day', () => {
    expect(countDays({ from: '2027-03-26', days: -5, counting: 'rolling' })).toBe('2027-03-19')
  })
})

describe('describeNonBusinessDay', () => {
  it.each([
    ['2027-03-26', null],
    ['2027-03-27', 'Mar 27 is a Saturday.'],
    ['2027-07-05', 'Jul 5 is Independence Day (observed).'],
  ])('describes %s', (date, expected) => {
    expect(describeNonBusinessDay(date, 'federal', '2027-03-10')).toBe(expected)
  })
})
