import type { CountingMethod } from '../calendar/count-days'
import { KEY_DATES } from '../closings/key-dates'
import type { Anchor } from '../records/schedule'
import { formatCount } from '../text/text'

export const WAITING_ON_DATE_LABEL = 'Waiting on date'

const DAY_NOUNS: Record<CountingMethod, string> = {
  calendar: 'day',
  rolling: 'day',
  business: 'business day',
  disclosure: 'disclosure day',
}

/** Returns text such as "2 business days before funding", or `null` if there is no anchor. */
export function describeAnchor({ anchorDate, offsetDays, counting }: Anchor): string | null {
  if (anchorDate === null) return null
  const days = offsetDays ?? 0
  const { noun } = KEY_DATES[anchorDate]
  const description =
    days === 0
      ? `Day of ${noun}`
      : `${formatCount(Math.abs(days), DAY_NOUNS[counting])} ${days < 0 ? 'before' : 'after'} ${noun}`
  if (counting !== 'rolling') return description
  return `${description}, or the ${days < 0 ? 'previous' : 'next'} business day`
}
