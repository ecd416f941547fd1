import {
  type Closing,
  compareDates,
  getStreet,
  listUnmetDeadlines,
  splitWords,
} from '@keyday/shared'

const STREET_SUFFIXES = new Map([
  ['st', 'street'],
  ['ave', 'avenue'],
  ['rd', 'road'],
  ['dr', 'drive'],
  ['ln', 'lane'],
  ['ct', 'court'],
  ['blvd', 'boulevard'],
  ['cv', 'cove'],
  ['cir', 'circle'],
  ['pl', 'place'],
  ['trl', 'trail'],
  ['pkwy', 'parkway'],
  ['hwy', 'highway'],
])

function expandSuffix(word: string): string {
  return STREET_SUFFIXES.get(word) ?? word
}

export function sortByNextKeyDate(closings: Closing[]): Closing[] {
  return closings
    .map((closing) => ({ closing, nextDate: listUnmetDeadlines(closing)[0]?.date ?? null }))
    .sort((left, right) => compareDates(left.nextDate, right.nextDate))
    .map(({ closing }) => closing)
}

/** Returns 0 if `term` does not occur in `address`. Matches in the street score highest. */
function scoreTerm(term: string, address: string): number {
  const streetWords = splitWords(getStreet(address))
  const expandedWords = streetWords.map(expandSuffix)
  const addressWords = splitWords(address)
  if (streetWords[0] === term) return 5
  if (expandedWords.includes(expandSuffix(term))) return 4
  if ([...streetWords, ...expandedWords].some((word) => word.startsWith(term))) return 3
  if (addressWords.some((word) => word.startsWith(term))) return 2
  return addressWords.some((word) => word.includes(term)) ? 1 : 0
}

/** Returns the closings whose address matches every word of `searchText`, best match first. */
export function searchClosings(closings: Closing[], searchText: string): Closing[] {
  const terms = splitWords(searchText)
  return closings
    .map((closing) => ({
      closing,
      score: terms.reduce((product, term) => product * scoreTerm(term, closing.address), 1),
    }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .map(({ closing }) => closing)
}
