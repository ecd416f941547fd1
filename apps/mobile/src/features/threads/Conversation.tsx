import {
  getDocumentPath,
  getKeyDatePath,
  getSegmentPath,
  type KeyDateName,
  type Message,
  type MessageLink,
} from '@keyday/shared'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { EmptyState, ScrollBody } from '../../ui'
import { ChasePicker } from '../chase/ChasePicker'
import type { ClosingRecord } from '../closings/use-closing-record'
import { PartySheet } from '../parties/PartySheet'
import { Composer } from './Composer'
import { MessageList } from './MessageList'
import { type EditPartyAction, resolvePartyLink } from './party-link'
import type { QuickAction } from './QuickActions'
import { SideSheet } from './SideSheet'
import { useAssistant } from './use-assistant'
import { useComposer } from './use-composer'

interface ConversationProps {
  record: ClosingRecord
  threadId: string
  /** Equals `threadId`, except before the first message of a new thread. */
  routeThreadId: string
  messages: Message[]
  onLoadOlder?: () => void
}

export function Conversation({
  record,
  threadId,
  routeThreadId,
  messages,
  onLoadOlder,
}: ConversationProps): ReactNode {
  const closingId = record.closing.id
  const assistant = useAssistant(record, threadId, messages)
  const composer = useComposer(closingId, routeThreadId, assistant)
  const [sheet, setSheet] = useState<'chase' | 'side' | null>(null)
  const [partyEditor, setPartyEditor] = useState<EditPartyAction | null>(null)
  const closeSheet = (): void => setSheet(null)

  function runQuickAction(type: QuickAction): void {
    if (type === 'chase') setSheet('chase')
    else if (type === 'clientUpdate' && record.closing.side === null) setSheet('side')
    else void assistant.sendRequest({ type })
  }

  function openParty(partyId: string | null): void {
    const action = resolvePartyLink(partyId, record, messages)
    if (action.type === 'editParty') setPartyEditor(action)
    else if (action.type === 'draftClientUpdate') runQuickAction('clientUpdate')
    else router.push(getSegmentPath(closingId, 'parties', partyId))
  }

  function resumeClientUpdate(): void {
    setPartyEditor(null)
    runQuickAction('clientUpdate')
  }

  function openLink({ kind, targetId }: MessageLink): void {
    if (kind === 'side') setSheet('side')
    else if (kind === 'party') openParty(targetId)
    else if (kind === 'keyDate') router.push(getKeyDatePath(closingId, targetId as KeyDateName))
    else if (kind === 'document' && targetId) router.push(getDocumentPath(closingId, targetId))
    else router.push(getSegmentPath(closingId, 'tasks', targetId))
  }

  return (
    <>
      {messages.length === 0 && assistant.unsentRequest === null && !assistant.isTyping ? (
        <ScrollBody>
          <EmptyState
            icon="assistant"
            title="How can I help?"
            message="I know this closing's dates, parties, tasks and documents. I only write drafts, and nothing goes out until you approve it."
          />
        </ScrollBody>
      ) : (
        <MessageList
          record={record}
          assistant={assistant}
          onLoadOlder={onLoadOlder}
          onOpenLink={openLink}
          onRetry={assistant.sendRequest}
        />
      )}
      <Composer
        composer={composer}
        isAssistantBusy={assistant.isTyping}
        onQuickAction={runQuickAction}
      />
      {sheet === 'chase' && (
        <ChasePicker
          record={record}
          onSelect={(request) => void assistant.sendRequest(request)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'side' && (
        <SideSheet
          closingId={closingId}
          onSaved={() => assistant.sendRequest({ type: 'clientUpdate' })}
          onClose={closeSheet}
        />
      )}
      {partyEditor && (
        <PartySheet
          record={record}
          party={partyEditor.party}
          defaultRole={record.closing.side ?? undefined}
          onReachable={partyEditor.resumesClientUpdate ? resumeClientUpdate : undefined}
          onClose={() => setPartyEditor(null)}
        />
      )}
    </>
  )
}
