import { normalizeQuestion } from './normalize-question'

/** Drops plural and possessive endings. */
function listStems(text: string): string[] {
  return text
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => word.replace(/(?<=..)s+$/, ''))
}

const FUNCTION_WORDS = `a about all an and any are at be been by can did do does for from give has
  have i im in is it me my now of on or our show still tell that the there this to us was we were what
  which will with yet`

/** Returns the words that a kind of question can contain apart from its subject. */
export function defineVocabulary(words: string): Set<string> {
  return new Set(listStems(`${FUNCTION_WORDS} ${words}`))
}

/** Returns the stems of the normalized `question` that are not in `vocabulary`. */
export function extractKeywords(question: string, vocabulary: Set<string>): string[] {
  return listStems(question).filter((stem) => !vocabulary.has(stem))
}

export function listLabelStems(label: string): string[] {
  return listStems(normalizeQuestion(label)).filter((stem) => stem !== 'the')
}

export function containsLabel(question: string, label: string): boolean {
  const questionStems = listStems(question)
  return listLabelStems(label).every((stem) => questionStems.includes(stem))
}

/** Returns the items whose label has every keyword, preferring labels that `question` contains. */
export function matchLabels<Item>(
  question: string,
  keywords: string[],
  items: Item[],
  getLabel: (item: Item) => string,
): Item[] {
  if (keywords.length === 0) return []
  const matches = items.filter((item) => {
    const labelStems = listLabelStems(getLabel(item))
    return keywords.every((keyword) => labelStems.includes(keyword))
  })
  const completeMatches = matches.filter((item) => containsLabel(question, getLabel(item)))
  return completeMatches.length > 0 ? completeMatches : matches
}
