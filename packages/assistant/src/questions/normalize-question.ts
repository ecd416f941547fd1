import { splitWords } from '@keyday/shared'

/** Applied in order. Each maps alternative phrasings to the one that the handlers recognize. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  // Courtesy and framing.
  [
    /\b(please|pls|plz|thanks|thank you|hey|hi|ok|okay|just|again|quick|quickly|right now|currently|so far|asap|by email)\b/g,
    '',
  ],
  [
    /^(so |and )?((can|could|would|will) you |i (want|need|would like) (you )?to |id like to |lets |go ahead and )/,
    '',
  ],
  [
    /^((remind|tell) me|let me know|(do you )?know|check|see|find out) (?=(what|when|who|where|which|how)s?\b)/,
    '',
  ],
  [/^(tell me|let me know|(do you )?know|check|see) (if|whether)\b/, 'do'],
  [/^i need (?=(the|\w+s) .*\b(date|deadline|number|email)$)/, 'what is '],
  // References to the closing as a whole.
  [
    /\b(on|for|in|about|with|of) (this (closing|one)|(this|the|our) (file|deal|transaction|property|house))\b/g,
    '',
  ],
  [
    /(?<=\b(left|do|done|outstanding|remains|remaining|open|needed|need)) (before|until|to|for|on the) (closing|(we (can )?)?close)$/,
    '',
  ],
  // Roles.
  [
    /\b(listing|sellers?) (agent|realtor)s?\b|\b(represents|representing) the sellers?\b/g,
    'listingagent',
  ],
  [/\bbuyers? (agent|realtor)s?\b|\b(represents|representing) the buyers?\b/g, 'buyeragent'],
  [/\b(other|co ?op|cooperating) (agent|realtor)s?\b|\bagent on the other side\b/g, 'otheragent'],
  [
    /\b(loan officer|mortgage (company|broker)|buyers lender|the bank)s?\b|(?<=\bwho.* )the (loan|mortgage)$/g,
    'lender',
  ],
  [
    /\b((title|escrow) (company|companys|co|officers?|agents?|rep|person)|closers?)\b|\bescrow$/g,
    'title',
  ],
  [/\bhome inspector\b|(?<=^who(s| is)? )(did|doing) the inspection$/g, 'inspector'],
  [/\blawyers?\b/g, 'attorney'],
  [/\bcustomers?\b/g, 'client'],
  [/\b(purchasers?|buying)\b/g, 'buyer'],
  [/\bselling$/, 'seller'],
  // Key dates.
  [/\b(final )?walk ?(through|thru)\b|\bfinal walk\b/g, 'walkthrough'],
  [/\b(buyers?|sellers?|clients?|they) (?=(sign|signing|close|closing)$)/, ''],
  [/\b(contract signed|sign the contract)$/, 'contract executed'],
  [/\b(tmrw|tmr|tomorrows)\b/g, 'tomorrow'],
  [/\btodays\b/g, 'today'],
  [
    /\b(coming up|upcoming|on deck|soon|(next|coming) (7|seven|few) days|week ahead|this weeks)\b/g,
    'this week',
  ],
  // Documents.
  [/\bcd\b/g, 'closing disclosure'],
  [/\btitle work\b/g, 'title commitment'],
  [/\bcert\b/g, 'certificate'],
  [/\bemd\b/g, 'earnest money'],
  [/\bpreapproval\b/g, 'pre approval'],
  [/\b(docs?|document|paperwork|papers)\b/g, 'documents'],
  // States.
  [
    /\b(come|came|comes) (in|back|through)\b|\b(arrived?|receive|gotten|showed up|show up|turned in|on file)\b/g,
    'received',
  ],
  [
    /\b(not|havent|hasnt|isnt|arent|dont)( we)?( yet| been)* (received|done|finished|completed?|have|in)\b/g,
    'outstanding',
  ],
  [
    /\b(needs?|has|have) to (be done|get done|happen)\b|\bneeds doing\b|\bshould (i|we) do next$|\bto do list\b|\bto ?dos?\b/g,
    'outstanding',
  ],
  [
    /\b(over ?due|past due|running late|(running |falling )?behind( schedule)?|miss|missed|slipped|slipping)\b/g,
    'late',
  ],
  [
    /^(whats |is there )?(any |an |the )?(word|news|updates?|latest|progress) (on|with|about)\b/,
    'status of',
  ],
  [
    /^(where (are (we|things)( at)?|do (we|things) stand)|(give|send) me (an?|the) (status )?(update|summary|recap|rundown)|are we on (track|schedule)|catch me up|update me|fill me in|any updates?|whats (going on|happening(?= with)))\b/,
    'status',
  ],
  [/^do we have (everything|all (the )?documents)$/, 'outstanding documents'],
  // Draft requests.
  [/^get (?=the .+ from )/, 'chase '],
  [
    /\b(follow ?up|check (in )?with|reach out|chase (up|down)|remind(er)?(?! me)|nudge|ping|prod|bug|poke)\b/g,
    'chase',
  ],
  [
    /\b(?:let|fill|catch|keep|bring) (.+?) (?:know|posted|up to (?:speed|date)|in the loop|in|up)\b/,
    'update $1',
  ],
]

/** Returns lowercase words without punctuation, with synonyms in their canonical form. */
export function normalizeQuestion(text: string): string {
  const words = splitWords(text.replace(/\p{Extended_Pictographic}|\uFE0F/gu, ' '))
  return REWRITES.reduce(
    (question, [pattern, replacement]) =>
      question.replace(pattern, replacement).replace(/ +/g, ' ').trim(),
    words.join(' '),
  )
}
