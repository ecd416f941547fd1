import {
  type ClosingDocument,
  KEY_DATE_NAMES,
  type KeyDateName,
  type Party,
  type PartyRole,
  type Side,
} from '@keyday/shared'
import type { AssistantContext } from '../context'
import { listLabelStems, matchLabels } from './keywords'

// Every `keywords` parameter is the output of `extractKeywords`.

const KEY_DATE_PATTERNS: Record<KeyDateName, RegExp> = {
  effective: /\b(effective|((go|went) )?under contract|contract( executed)?)\b/,
  option: /\b((option|(due )?diligence)( period)?|inspection period)\b/,
  appraisal: /\bappraisal\b/,
  financing: /\b(financing( contingency)?|(loan|mortgage|finance) (approval|contingency))\b/,
  walkthrough: /\bwalkthrough\b/,
  signing: /\b(sign|signing|close|closed|closing)\b/,
  funding: /\b(fund|funding|funded|close|closed|closing)\b/,
}
const ANY_KEY_DATE_PATTERN = new RegExp(
  Object.values(KEY_DATE_PATTERNS)
    .map(({ source }) => source)
    .join('|'),
  'g',
)

/** Key dates that people also use as the name of a document. */
const DOCUMENT_KEY_DATES: KeyDateName[] = ['effective', 'appraisal', 'financing']

const ROLES_BY_KEYWORD = new Map<string, PartyRole>([
  ['buyer', 'buyer'],
  ['seller', 'seller'],
  ['lender', 'lender'],
  ['title', 'title'],
  ['listingagent', 'listing_agent'],
  ['buyeragent', 'buyer_agent'],
  ['inspector', 'inspector'],
  ['attorney', 'attorney'],
  ['hoa', 'hoa'],
])

/** Returns an empty list unless every keyword is part of a key date's name. */
export function findKeyDates(keywords: string[]): KeyDateName[] {
  const phrase = keywords.join(' ')
  if (phrase.replace(ANY_KEY_DATE_PATTERN, '').trim() !== '') return []
  return KEY_DATE_NAMES.filter((name) => KEY_DATE_PATTERNS[name].test(phrase))
}

function findRole(keyword: string, side: Side | null): PartyRole | null {
  if (keyword === 'client') return side
  if (keyword === 'otheragent') return side && (side === 'buyer' ? 'listing_agent' : 'buyer_agent')
  return ROLES_BY_KEYWORD.get(keyword) ?? null
}

export interface PartyMentions {
  roles: PartyRole[]
  parties: Party[]
}

/** Returns `null` unless every keyword is a role or part of a party's name. */
export function findParties(
  keywords: string[],
  { closing, parties }: AssistantContext,
): PartyMentions | null {
  if (keywords.length === 0) return null
  const roles = [...new Set(keywords.flatMap((keyword) => findRole(keyword, closing.side) ?? []))]
  const nameKeywords = keywords.filter((keyword) => findRole(keyword, closing.side) === null)
  const candidates = parties.map((party) => ({
    party,
    sharedStems: listLabelStems(party.name).filter((stem) => nameKeywords.includes(stem)),
  }))

  const namedParties: Party[] = []
  for (const keyword of nameKeywords) {
    const matches = candidates.filter(({ sharedStems }) => sharedStems.includes(keyword))
    if (matches.length === 0) return null
    // A full name excludes the parties who share only the surname.
    const maxSharedCount = Math.max(...matches.map(({ sharedStems }) => sharedStems.length))
    namedParties.push(
      ...matches
        .filter(({ sharedStems }) => sharedStems.length === maxSharedCount)
        .map(({ party }) => party),
    )
  }
  return {
    roles,
    parties: parties.filter((party) => roles.includes(party.role) || namedParties.includes(party)),
  }
}

/** Returns the documents named by `keywords`, which may also name a party. */
export function findDocuments(
  question: string,
  keywords: string[],
  context: AssistantContext,
): ClosingDocument[] {
  const itemKeywords = keywords.filter((keyword) => findParties([keyword], context) === null)
  // "The walkthrough" is an event, not the walkthrough form.
  const namesEvent = findKeyDates(itemKeywords).some((name) => !DOCUMENT_KEY_DATES.includes(name))
  if (itemKeywords.length === 0 || namesEvent) return []
  const matches = matchLabels(question, keywords, context.documents, ({ name }) => name)
  return matches.length > 0
    ? matches
    : matchLabels(question, itemKeywords, context.documents, ({ name }) => name)
}
