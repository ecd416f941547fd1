import { type CalendarDate, collapseWhitespace, toCalendarDate } from '@keyday/shared'
import { parse } from 'chrono-node/en'
import { parseISO } from 'date-fns/parseISO'

/**
 * Parses one complete date, month first. A missing year is the one nearest to `today`. Returns
 * `null` if any of `text` is left over, or if its weekday contradicts its day.
 */
export function parseDateText(text: string, today: CalendarDate): CalendarDate | null {
  const trimmedText = collapseWhitespace(text).replace(/\.$/, '')
  const [result] = parse(trimmedText, parseISO(`${today}T12:00`))
  if (result?.text !== trimmedText || result.end) return null

  const { start } = result
  if (!start.isCertain('day') || !start.isCertain('month') || start.isCertain('hour')) return null
  if (start.isCertain('weekday') && start.get('weekday') !== start.date().getDay()) return null
  return toCalendarDate(start.date())
}
