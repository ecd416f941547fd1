import { LIMITS } from '../limits'

const PRICE_PATTERN =
  /^(?:usd? ?)?\$? ?(?=\.?\d)(?<whole>[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+)|\d*)(?:\.(?<fraction>\d*))? ?(?<unit>k|thousand|m|mm|mil|million)?(?: ?(?:usd|dollars|\$))?$/

/** Returns how many decimal places separate `unit` from cents. */
function getCentsExponent(unit: string | undefined): number {
  if (unit === undefined) return 2
  return unit.startsWith('m') ? 8 : 5
}

/** Parses a US dollar amount. Returns `null` if `text` is ambiguous, as `450.000` and `45,00` are. */
export function parsePriceCents(text: string): number | null {
  const groups = PRICE_PATTERN.exec(text.replace(/\s+/g, ' ').trim().toLowerCase())?.groups
  if (!groups) return null
  const { whole = '', fraction = '', unit } = groups
  const exponent = getCentsExponent(unit)
  if (fraction.length > exponent) return null
  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(exponent, '0'))
  return cents <= LIMITS.priceCents ? cents : null
}

const priceFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' })

/** Returns an empty string for 0, which means that no price was entered. */
export function formatPrice(cents: number): string {
  return cents === 0 ? '' : priceFormat.format(cents / 100).replace(/\.00$/, '')
}
