import type { ClosingContents } from '../records/closing-contents'
import { type AssistantRequest, type ChaseRequest, QUICK_ACTION_LABELS } from '../records/message'
import type { Party } from '../records/party'
import { formatList, truncateLine } from '../text/text'

const THREAD_TITLE_LENGTH = 60

/** Returns the parties on the closing's side, oldest first. Empty if the side is unknown. */
export function listClients({
  closing,
  parties,
}: Pick<ClosingContents, 'closing' | 'parties'>): Party[] {
  return parties
    .filter((party) => party.role === closing.side)
    .sort((left, right) => left.createdAt - right.createdAt)
}

function formatDocumentNames(
  { documentIds }: ChaseRequest,
  { documents }: ClosingContents,
): string {
  return formatList(
    documentIds.flatMap((id) => documents.find((document) => document.id === id)?.name ?? []),
  )
}

/** Returns the body of the user message that represents `request`. */
export function describeRequest(request: AssistantRequest, contents: ClosingContents): string {
  if (request.type === 'text') return request.text
  if (request.type === 'chase')
    return `${QUICK_ACTION_LABELS.chase}: ${formatDocumentNames(request, contents)}`
  return QUICK_ACTION_LABELS[request.type]
}

/** Returns the title of a thread whose first request is `request`. */
export function createThreadTitle(request: AssistantRequest, contents: ClosingContents): string {
  const clientNames = listClients(contents).map(({ name }) => name)
  let title = describeRequest(request, contents)
  if (request.type === 'chase') title = formatDocumentNames(request, contents) || title
  if (request.type === 'clientUpdate') {
    title = clientNames.length > 0 ? `Update for ${formatList(clientNames)}` : 'Client update'
  }
  return truncateLine(title, THREAD_TITLE_LENGTH)
}
