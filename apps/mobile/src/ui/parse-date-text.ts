import {
  addCalendarDays,
  type CalendarDate,
  collapseWhitespace,
  toCalendarDate,
} from '@keyday/shared'
import { parse, type ParsedResult } from 'chrono-node/en'
import { parseISO } from 'date-fns/parseISO'

/** chrono picks the year nearest to its reference, so this gives from 4 months back to 8 ahead. */
const YEAR_REFERENCE_OFFSET_DAYS = 60

function parseFirstDate(text: string, reference: CalendarDate): ParsedResult | undefined {
  return parse(text, parseISO(`${reference}T12:00`))[0]
}

/**
 * Parses one complete date, month first. Returns `null` if any of `text` is left over, or if its
 * weekday contradicts its day.
 */
export function parseDateText(text: string, today: CalendarDate): CalendarDate | null {
  const normalizedText = collapseWhitespace(text)
    .replace(/ ?\/ ?/g, '/')
    .replace(/\.$/, '')
    .replace(/^([01]\d)(\d\d)(20\d\d)$/, '$1/$2/$3')
  let result = parseFirstDate(normalizedText, today)
  if (!result?.start.isCertain('year')) {
    result = parseFirstDate(normalizedText, addCalendarDays(today, YEAR_REFERENCE_OFFSET_DAYS))
  }
  if (result?.text !== normalizedText || result.end) return null

  const { start } = result
  if (!start.isCertain('day') || !start.isCertain('month') || start.isCertain('hour')) return null
  if (start.isCertain('weekday') && start.get('weekday') !== start.date().getDay()) return null
  return toCalendarDate(start.date())
}
