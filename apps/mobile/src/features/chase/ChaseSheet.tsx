import { type ClosingDocument, getStreet } from '@keyday/shared'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { queryMessage } from '../../data/queries'
import { useCallServer, useNewRecordId, useQuery, ViewPlaceholder } from '../../shell'
import { ErrorNotice, Sheet, useAsyncAction, useDismissToasts } from '../../ui'
import { RecordLoaderSheet } from '../closings/RecordLoaderSheet'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { DraftCard } from '../drafts/DraftCard'
import { useMarkThreadRead } from '../threads/use-unread'
import { RecipientPrompt } from './RecipientPrompt'
import { findChaseRecipientId } from './recipients'

type DocumentSheetProps = RecordSheetProps & { document: ClosingDocument }

function ChaseDraftSheet({
  record,
  document,
  partyId,
  onClose,
}: DocumentSheetProps & { partyId: string | null }): ReactNode {
  const callServer = useCallServer()
  const runId = useNewRecordId()
  const drafting = useAsyncAction()
  const [draftId, setDraftId] = useState(document.pendingDraftId)
  const { records, error } = useQuery(draftId ? queryMessage(document.closingId, draftId) : null)
  const message = records?.[0]
  useMarkThreadRead(
    { id: message?.threadId ?? '', closingId: document.closingId },
    message !== undefined,
  )

  // The draft's own notification is redundant once the sheet shows the draft.
  const dismissToasts = useDismissToasts()
  useEffect(dismissToasts, [dismissToasts, message?.id])

  function requestDraft(): Promise<void> {
    return drafting.run(async () => {
      const request = { type: 'chase' as const, documentIds: [document.id], partyId }
      const { messageId } = await callServer('assistantReply', {
        closingId: document.closingId,
        threadId: null,
        runId,
        request,
      })
      setDraftId(messageId)
    })
  }

  const requestFirstDraft = useEffectEvent(requestDraft)
  useEffect(() => {
    if (draftId === null) void requestFirstDraft()
  }, [draftId])

  return (
    <Sheet
      title={`Chase: ${document.name}`}
      subtitle={getStreet(record.closing.address)}
      onClose={onClose}
    >
      <ErrorNotice message={drafting.error} action={{ label: 'Retry', onPress: requestDraft }} />
      {message?.kind === 'draft' ? (
        <DraftCard
          key={message.id}
          record={record}
          draft={message}
          onReplaced={setDraftId}
          onDiscarded={onClose}
        />
      ) : (
        !drafting.error && <ViewPlaceholder view={{ data: null, error }} />
      )}
    </Sheet>
  )
}

function ChaseFlow(props: DocumentSheetProps): ReactNode {
  const { record, document } = props
  const [hadPendingDraft] = useState(document.pendingDraftId !== null)
  const [partyId, setPartyId] = useState(findChaseRecipientId(document, record.parties))
  if (partyId === null && !hadPendingDraft)
    return <RecipientPrompt {...props} onSelect={setPartyId} />
  return <ChaseDraftSheet {...props} partyId={partyId} />
}

/** Opens the document's pending chase draft, and creates one first if there is none. */
export function ChaseSheet({
  target,
  onClose,
}: {
  target: Pick<ClosingDocument, 'id' | 'closingId' | 'name'>
  onClose: () => void
}): ReactNode {
  return (
    <RecordLoaderSheet
      title={`Chase: ${target.name}`}
      closingId={target.closingId}
      findChild={({ documents }) => documents.find(({ id }) => id === target.id)}
      onClose={onClose}
    >
      {(record, document) => <ChaseFlow record={record} document={document} onClose={onClose} />}
    </RecordLoaderSheet>
  )
}
