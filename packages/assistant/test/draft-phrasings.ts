/** Requests for drafts, keyed by the chased document IDs (or "update") and the recipient IDs. */
export const DRAFT_PHRASINGS = {
  'survey to russell': [
    'get the survey from the seller',
    'chase the survey',
    'Please follow up on the survey',
    'nudge the seller about the survey',
    'can you remind Russell to send the survey?',
    'send a reminder for the survey',
  ],
  'survey to renee': ['ask the listing agent for the survey'],
  'report to marcus': [
    'chase the appraisal',
    'ping the lender',
    'follow up with Marcus on the appraisal report',
    'bug Marcus for what he owes',
  ],
  'binder to dana': ['remind Dana about the insurance binder', 'chase insurance'],
  'update to dana sam': [
    'Update the client',
    'draft a client update',
    'write the buyers an update',
    'let the buyers know where things stand',
    'send Dana and Sam a status update',
    'email my clients',
    'bring the clients up to speed',
    'draft an update',
  ],
}
