function hasRoutingChecksum(digits: string): boolean {
  if (!/^(?:0\d|1[0-2]|2[1-9]|3[0-2]|6[1-9]|7[0-2]|80)\d{7}$/.test(digits)) return false
  const weights = [3, 7, 1]
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (weights[index % 3] ?? 0),
    0,
  )
  return sum % 10 === 0
}

function hasCardChecksum(digits: string): boolean {
  if (!/^[2-6]\d{12,18}$/.test(digits)) return false
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2)
    return total + (value > 9 ? value - 9 : value)
  }, 0)
  return sum % 10 === 0
}

const MAX_CARD_DIGITS = 19

function listPrefixes(groups: string[], startIndex: number): string[] {
  const candidates = groups.slice(startIndex, startIndex + MAX_CARD_DIGITS)
  return candidates.map((_, index) => candidates.slice(0, index + 1).join(''))
}

/** Tests runs of digit `groups`, because other numbers often adjoin a routing or card number. */
export function hasBankChecksum(groups: string[]): boolean {
  return groups
    .flatMap((group, index) =>
      index === 0 || group.length === 4 ? listPrefixes(groups, index) : group,
    )
    .some((digits) => hasRoutingChecksum(digits) || hasCardChecksum(digits))
}
