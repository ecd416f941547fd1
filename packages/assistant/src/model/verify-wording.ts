import { type CalendarDate, containsBankDetails, normalizeText } from '@keyday/shared'
import type { ParsedComponents, ParsedResult } from 'chrono-node'
import * as english from 'chrono-node/en'
import * as spanish from 'chrono-node/es'

const LITERAL_PATTERNS = [
  // Numbers, which also covers phone numbers and dates in languages that have no parser here.
  /\p{Nd}+/gu,
  // Links and email addresses.
  /[\p{L}\d@:/._-]*[\p{L}\d]\.\p{L}{2,}(?:[/?#]\S*)?|\S+:\/\/\S+/gu,
  // Amounts.
  /[$€£] ?\d+(?:[.,]\d+)*|\d+ ?(?:%|k\b)|\b(?:dollars?|dolares|usd|hundred|thousand|million|mil|grand|percent|ciento)\b/g,
  // Times of day.
  /\b\d+(?::\d\d)? ?[ap]\.?m\b|\b\d+:\d\d\b|\ba las? \d+|\b(?:noon|midnight|mediodia|medianoche)\b/g,
  // Spanish dates with the day in words, which the parser does not read.
  /\b[a-z]+ de (?:enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre|diciembre)\b/g,
  // Street addresses.
  /\b\d+ (?:[a-z]+ ){1,3}(?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|boulevard|ct|court|circle|trail|pkwy|parkway|hwy|highway|bend|hollow|loop|cove)\b|\bp\.? ?o\.? box\b/g,
]

const STREET_NAME_PATTERN =
  /\b\d{3,}(?: \p{Lu}\p{L}+){1,2}|\p{Lu}\p{L}+ (?:Street|Avenue|Road|Drive|Lane|Boulevard|Court|Way|Place|Parkway|Highway)\b|\b(?:Calle|Avenida) \p{Lu}\p{L}+/gu
/** Validated as a date, so that "3/12" is accepted for March 12. */
const NUMERIC_DATE_PATTERN = /^(?:\p{L}+,? )*\d\d?\/\d\d?(?:\/\d{4})?$/u
/** Phrases that the parsers or `LITERAL_PATTERNS` would read as a date or an amount. */
const IDIOM_PATTERN =
  /\b(?:good (?:morning|afternoon|evening)|buenas (?:tardes|noches)|(?<!from )now|ahora|mil gracias)\b/gi

interface TextFacts {
  dates: ParsedComponents[]
  literals: string[]
}

function removeResults(text: string, results: ParsedResult[]): string {
  return results.reduce((remainder, result) => remainder.replace(result.text, ';'), text)
}

function extractFacts(message: string, today: CalendarDate): TextFacts {
  const text = message.replace(IDIOM_PATTERN, '')
  const reference = new Date(`${today}T12:00:00`)
  const englishResults = english.parse(text, reference)
  // The Spanish parser would read "Mar" as Tuesday and "3/12" as December 3.
  const spanishResults = spanish.parse(removeResults(text, englishResults), reference)
  const numericResults = englishResults.filter((result) => NUMERIC_DATE_PATTERN.test(result.text))
  const normalizedText = normalizeText(removeResults(text, numericResults))
  return {
    dates: [...englishResults, ...spanishResults].flatMap(({ start, end }) =>
      end ? [start, end] : [start],
    ),
    literals: LITERAL_PATTERNS.flatMap((pattern) => normalizedText.match(pattern) ?? []),
  }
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
  const source = extractFacts(sourceText, today)
  const reworded = extractFacts(rewordedText, today)
  const knownLiterals = new Set([...source.literals, today.slice(0, 4)])
  const streetNames = rewordedText.match(STREET_NAME_PATTERN) ?? []
  return (
    !containsBankDetails(rewordedText) &&
    reworded.literals.every((literal) => knownLiterals.has(literal)) &&
    reworded.dates.every((mention) => source.dates.some((known) => isSameDate(mention, known))) &&
    streetNames.every((name) => normalizeText(sourceText).includes(normalizeText(name)))
  )
}
