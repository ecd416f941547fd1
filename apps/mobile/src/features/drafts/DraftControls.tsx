import {
  type AssistantRequest,
  type DraftMessage,
  findStaleReason,
  formatList,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { useActiveSession } from '../../shell'
import {
  Button,
  DetailText,
  ErrorNotice,
  HStack,
  Notice,
  useAsyncAction,
  useIsOffline,
  useNow,
} from '../../ui'
import { RecipientPrompt } from '../chase/RecipientPrompt'
import type { ClosingRecord } from '../closings/use-closing-record'
import { getAppName } from './describe-draft'
import { DraftEditSheet } from './DraftEditSheet'
import { findUnaddressedDocument, getRedraftRequest, listAlsoOwed } from './redraft-requests'
import { SentControls } from './SentControls'
import { useDraftActions } from './use-draft-actions'

export interface DraftProps {
  record: ClosingRecord
  draft: DraftMessage
  onReplaced?: (messageId: string) => void
  onDiscarded?: () => void
}

export function DraftControls({ record, draft, onReplaced, onDiscarded }: DraftProps): ReactNode {
  const { user } = useActiveSession()
  const now = useNow()
  const isOffline = useIsOffline()
  const actions = useDraftActions(draft)
  const action = useAsyncAction()
  const [isEditing, setIsEditing] = useState(false)
  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false)
  const isDisabled = isOffline || action.isPending
  const redraftRequest = getRedraftRequest(draft, record)
  const replaceDraft = (request: AssistantRequest): Promise<void> =>
    action.run(() => actions.replaceDraft(request).then(onReplaced))
  const unaddressedDocument = redraftRequest && findUnaddressedDocument(redraftRequest, record)
  const redraftAction =
    redraftRequest && draft.draftStatus !== 'sent'
      ? {
          label: 'Redraft',
          onPress: () =>
            unaddressedDocument ? setIsChoosingRecipient(true) : replaceDraft(redraftRequest),
        }
      : undefined
  const recipientPrompt = isChoosingRecipient && unaddressedDocument && (
    <RecipientPrompt
      record={record}
      document={unaddressedDocument}
      onSelect={(partyId) => {
        setIsChoosingRecipient(false)
        void replaceDraft({ type: 'chase', documentIds: [unaddressedDocument.id], partyId })
      }}
      onClose={() => setIsChoosingRecipient(false)}
    />
  )
  // Rendered in every state, so that a teammate's action never discards text that is being typed.
  const editSheet = isEditing && (
    <DraftEditSheet
      key="edit"
      record={record}
      draft={draft}
      onSave={actions.editDraft}
      onClose={() => setIsEditing(false)}
    />
  )

  if (draft.draftStatus !== 'pending') {
    // A lost response fails the call of an approval that the server has stored.
    const error = draft.approval?.userId === user.id ? null : action.error
    return (
      <>
        <ErrorNotice message={error} action={redraftAction} />
        <SentControls draft={draft} actions={actions} />
        {recipientPrompt}
        {editSheet}
      </>
    )
  }

  const discardButton = (
    <Button
      variant="outline"
      label="Discard"
      disabled={isDisabled}
      onPress={() => action.run(() => actions.discardDraft().then(onDiscarded))}
    />
  )
  const staleReason = findStaleReason(draft, record)
  if (staleReason) {
    return (
      <>
        <Notice message={`This draft is out of date. ${staleReason}`} />
        <ErrorNotice message={action.error === staleReason ? null : action.error} />
        <HStack wrap>
          {discardButton}
          {redraftAction && (
            <Button {...redraftAction} grow needsConnection isBusy={action.isPending} />
          )}
        </HStack>
        {recipientPrompt}
        {editSheet}
      </>
    )
  }

  const { request } = draft
  const alsoOwed = draft.draftRevision === 1 && !isOffline ? listAlsoOwed(draft, record, now) : []
  return (
    <>
      {request.type === 'chase' && alsoOwed.length > 0 && (
        <Notice
          tone="info"
          icon="document"
          message={`Also owed: ${formatList(alsoOwed.map(({ name }) => name))}.`}
          action={{
            label: 'Include',
            onPress: () =>
              replaceDraft({
                ...request,
                documentIds: [...request.documentIds, ...alsoOwed.map(({ id }) => id)],
              }),
          }}
        />
      )}
      <ErrorNotice
        message={action.error}
        action={actions.hasConflict ? redraftAction : undefined}
      />
      <HStack wrap>
        {discardButton}
        <Button
          variant="outline"
          label="Edit"
          disabled={isDisabled}
          onPress={() => setIsEditing(true)}
        />
        <Button
          grow
          label="Approve & send"
          needsConnection
          isBusy={action.isPending}
          onPress={() => action.run(actions.approveDraft)}
        />
      </HStack>
      <DetailText variant="pill" align="center">
        Approving marks it sent and opens it in your {getAppName(draft)}.
      </DetailText>
      {editSheet}
    </>
  )
}
