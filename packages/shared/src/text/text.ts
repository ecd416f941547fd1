/** Also removes the direction marks that surround text copied from a contact card. */
export function collapseWhitespace(text: string): string {
  return text
    .replace(/[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim()
}

/** Returns a comparison key that ignores letter case, diacritics and spacing. */
export function normalizeText(text: string): string {
  return collapseWhitespace(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
}

export function splitWords(text: string): string[] {
  return normalizeText(text)
    .replace(/'/g, '')
    .split(/[\s!-/:-@[-`{-~¡¿“”–—…]+/)
    .filter(Boolean)
}

/** Orders by code unit, which is chronological for `YYYY-MM-DD` strings. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}

export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : pluralNoun}`
}

/** Returns "A, B and C". Hermes does not implement `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('')
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Returns one line of at most `maxLength` code units, without splitting a surrogate pair. */
export function truncateLine(text: string, maxLength: number): string {
  const line = collapseWhitespace(text)
  if (line.length <= maxLength) return line
  return `${line.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name
}
