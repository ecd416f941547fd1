import {
  KEY_DATE_NAMES,
  type KeyDateName,
  type Party,
  PARTY_ROLES,
  type PartyRole,
  splitWords,
} from '@keyday/shared'

// Every `question` parameter is the output of `normalizeQuestion`.

const KEY_DATE_PATTERNS: Record<KeyDateName, RegExp> = {
  effective: /\b(effective|under contract|contract date)\b/,
  option: /\b(option|due diligence|inspection period)\b/,
  appraisal: /\bapprais/,
  financing: /\b(financ\w*|(loan|mortgage) (approval|deadline|contingency|commitment))\b/,
  walkthrough: /\b(walk ?(through|thru)|final walk)\b/,
  signing: /\b(sign|signing|close|closes|closing)\b/,
  funding: /\b(fund|funds|funding|funded|close|closes|closing)\b/,
}

const ROLE_PATTERNS: Partial<Record<PartyRole, RegExp>> = {
  buyer: /\b(buyers?|purchasers?|buying)\b(?! (agent|realtor))/,
  seller: /\b(sellers?|selling)\b(?! (agent|realtor))/,
  lender: /\b(lenders?|lending|loan|mortgage|bank)\b/,
  title: /\b(titles?|escrow|closer)\b/,
  listing_agent: /\b(listing|sellers?) (agent|realtor)s?\b/,
  buyer_agent: /\bbuyers? (agent|realtor)s?\b/,
  inspector: /\binspectors?\b/,
  attorney: /\b(attorney|lawyer)s?\b/,
  hoa: /\b(hoas?|association)\b/,
}

const STOP_WORDS = new Set(
  'a an and are at by did do due for from get has have in is it of on our the to we what when who with'.split(
    ' ',
  ),
)

/** Lowercases, drops punctuation, and removes phrases in which "closing" means the whole file. */
export function normalizeQuestion(text: string): string {
  return splitWords(text)
    .join(' ')
    .replace(
      / ?\b(on|for|in|about|with|of) (this|the|our) (closing|file|deal)\b(?! disclosure)/g,
      '',
    )
}

function listKeywords(text: string): string[] {
  return splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => word.replace(/s$/, ''))
}

export interface LabelMatches<Item> {
  items: Item[]
  /** Number of keywords that the question shares with each of `items`. */
  sharedCount: number
}

/** Returns the items whose labels share the most keywords with `question`; complete labels win ties. */
export function matchLabels<Item>(
  question: string,
  items: Item[],
  getLabel: (item: Item) => string,
): LabelMatches<Item> {
  const questionKeywords = new Set(listKeywords(question))
  const candidates = items.map((item) => {
    const keywords = listKeywords(getLabel(item))
    const sharedCount = keywords.filter((keyword) => questionKeywords.has(keyword)).length
    return { item, sharedCount, isComplete: sharedCount === keywords.length }
  })
  const sharedCount = Math.max(0, ...candidates.map((candidate) => candidate.sharedCount))
  const best = candidates.filter(
    (candidate) => sharedCount > 0 && candidate.sharedCount === sharedCount,
  )
  const complete = best.filter(({ isComplete }) => isComplete)
  return { items: (complete.length > 0 ? complete : best).map(({ item }) => item), sharedCount }
}

export function listMentionedKeyDates(question: string): KeyDateName[] {
  return KEY_DATE_NAMES.filter((name) => KEY_DATE_PATTERNS[name].test(question))
}

export function listMentionedRoles(question: string, clientRole: PartyRole | null): PartyRole[] {
  const otherAgentRole = clientRole && (clientRole === 'buyer' ? 'listing_agent' : 'buyer_agent')
  return PARTY_ROLES.filter(
    (role) =>
      ROLE_PATTERNS[role]?.test(question) ||
      (role === clientRole && /\bclients?\b/.test(question)) ||
      (role === otherAgentRole && /\b(other|co op) agent/.test(question)),
  )
}

/** Matches by role, or by name if the question mentions no role. */
export function listMentionedParties(
  question: string,
  parties: Party[],
  clientRole: PartyRole | null,
): Party[] {
  const roles = listMentionedRoles(question, clientRole)
  if (roles.length > 0) return parties.filter(({ role }) => roles.includes(role))
  return matchLabels(question, parties, ({ name }) => name).items
}
