import { hasRecentContactChange, type Instant, normalizeText, type Party } from '@keyday/shared'

const MAX_SUGGESTIONS = 3

/**
 * Returns the first of `recentParties` for each name that contains `typedName`. Contact details that
 * changed in the last 7 days are not suggested, because the copy would lose their warning.
 */
export function suggestParties(
  recentParties: Party[],
  existingParties: Party[],
  typedName: string,
  now: Instant,
): Party[] {
  const seenNames = new Set(existingParties.map(({ name }) => normalizeText(name)))
  const suggestions: Party[] = []
  for (const party of recentParties) {
    const name = normalizeText(party.name)
    if (
      seenNames.has(name) ||
      !name.includes(normalizeText(typedName)) ||
      hasRecentContactChange(party, now)
    )
      continue
    seenNames.add(name)
    suggestions.push(party)
  }
  return suggestions.slice(0, MAX_SUGGESTIONS)
}
