import { type CalendarDate, containsBankDetails, normalizeText } from '@keyday/shared'
import type { ParsedComponents } from 'chrono-node'
import * as english from 'chrono-node/en'
import * as spanish from 'chrono-node/es'

const LITERAL_PATTERNS = [
  // Numbers, which also covers phone numbers and dates in languages that have no parser here.
  /\p{Nd}+/gu,
  // Links and email addresses.
  /[\p{L}\d@:/._-]*[\p{L}\d]\.\p{L}{2,}(?:[/?#]\S*)?|\S+:\/\/\S+/gu,
  // Amounts.
  /[$€£] ?\d+(?:[.,]\d+)*|\d+ ?(?:%|k\b)|\b(?:dollars?|dolares|usd|hundred|thousand|million|mil)\b/g,
  // Street addresses.
  /\b\d+ (?:[a-z]+ ){1,3}(?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|boulevard|ct|court|way|place|circle|trail|pkwy|parkway|hwy|highway|bend|hollow|loop|cove)\b|\bp\.? ?o\.? box\b/g,
]

function listLiterals(text: string): string[] {
  const normalizedText = normalizeText(text)
  return LITERAL_PATTERNS.flatMap((pattern) => normalizedText.match(pattern) ?? [])
}

function listDates(text: string, today: CalendarDate): ParsedComponents[] {
  const reference = new Date(`${today}T12:00:00`)
  return [english, spanish]
    .flatMap((locale) => locale.parse(text, reference))
    .flatMap(({ start, end }) => (end ? [start, end] : [start]))
}

function isSameDate(mention: ParsedComponents, known: ParsedComponents): boolean {
  const components = ['year', 'month', 'day', 'weekday'] as const
  return components.every((component) => {
    if (!mention.isCertain(component)) return true
    return (
      mention.get(component) ===
      (component === 'weekday' ? known.date().getDay() : known.get(component))
    )
  })
}

/** Returns whether every date, number, amount, address and link in `rewordedText` is in `sourceText`. */
export function hasOnlySourceFacts(
  rewordedText: string,
  sourceText: string,
  today: CalendarDate,
): boolean {
  const knownDates = [...listDates(sourceText, today), ...listDates(today, today)]
  const knownLiterals = new Set([...listLiterals(sourceText), today.slice(0, 4)])
  return (
    !containsBankDetails(rewordedText) &&
    listLiterals(rewordedText).every((literal) => knownLiterals.has(literal)) &&
    listDates(rewordedText, today).every((mention) =>
      knownDates.some((known) => isSameDate(mention, known)),
    )
  )
}
