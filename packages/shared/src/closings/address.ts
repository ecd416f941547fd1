const UNIT_PATTERN = /^(#|(unit|apt|apartment|suite|ste|lot|bldg|building|floor)\b)/i
const TRAILING_ZIP_PATTERN = /,? \d{5}(-\d{4})?$/

/** Splits "15 Alder Ct, Unit 4, Austin, TX" after the unit. `locality` omits the ZIP code. */
export function splitAddress(address: string): { street: string; locality: string } {
  const parts = address
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean)
  const [firstPart = '', secondPart = ''] = parts
  const startsWithUnit = UNIT_PATTERN.test(firstPart) && /^\d/.test(secondPart)
  let streetPartCount = startsWithUnit ? 2 : 1
  while (UNIT_PATTERN.test(parts[streetPartCount] ?? '')) streetPartCount += 1
  return {
    street: parts.slice(0, streetPartCount).join(', ') || address,
    locality: parts.slice(streetPartCount).join(', ').replace(TRAILING_ZIP_PATTERN, ''),
  }
}

export function getStreet(address: string): string {
  return splitAddress(address).street
}
