import {
  type AssistantRequest,
  type DraftMessage,
  findStaleReason,
  formatInstant,
  formatList,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { useActiveSession, useUserLabel } from '../../shell'
import {
  Button,
  DetailText,
  ErrorNotice,
  HStack,
  Notice,
  useAsyncAction,
  useIsOffline,
  useNow,
  useToday,
} from '../../ui'
import type { ClosingRecord } from '../closings/use-closing-record'
import { DraftEditSheet } from './DraftEditSheet'
import { getRedraftRequest, listAlsoOwed } from './redraft-requests'
import { type DraftActions, useDraftActions } from './use-draft-actions'

export interface DraftProps {
  record: ClosingRecord
  draft: DraftMessage
  onReplaced?: (messageId: string) => void
  onDiscarded?: () => void
}

function getAppName({ draftChannel }: DraftMessage): string {
  return draftChannel === 'email' ? 'mail app' : 'messages app'
}

function SentControls({
  draft,
  actions,
}: {
  draft: DraftMessage
  actions: DraftActions
}): ReactNode {
  const { user } = useActiveSession()
  const today = useToday()
  const getUserLabel = useUserLabel()
  const action = useAsyncAction()
  const [isCopied, setIsCopied] = useState(false)
  if (!draft.approval) return null

  const { userId, approvedAt } = draft.approval
  const nextStep =
    userId === user.id
      ? `Finish sending it in your ${getAppName(draft)}.`
      : `It goes out from their ${getAppName(draft)}.`
  return (
    <>
      <DetailText>
        {getUserLabel(userId)} approved this, {formatInstant(approvedAt, today)}. {nextStep}
      </DetailText>
      <ErrorNotice message={action.error} />
      <HStack wrap>
        <Button
          grow
          variant="outline"
          icon="open"
          label="Open again"
          onPress={() => action.run(actions.openInApp)}
        />
        <Button
          grow
          variant="outline"
          icon={isCopied ? 'check' : 'copy'}
          label={isCopied ? 'Copied' : 'Copy'}
          onPress={() => action.run(() => actions.copyText().then(() => setIsCopied(true)))}
        />
      </HStack>
    </>
  )
}

export function DraftControls({ record, draft, onReplaced, onDiscarded }: DraftProps): ReactNode {
  const now = useNow()
  const isOffline = useIsOffline()
  const actions = useDraftActions(draft)
  const action = useAsyncAction()
  const [isEditing, setIsEditing] = useState(false)
  const isDisabled = isOffline || action.isPending
  const redraftRequest = getRedraftRequest(draft, record)
  const replaceDraft = (request: AssistantRequest): Promise<void> =>
    action.run(() => actions.replaceDraft(request).then(onReplaced))
  const redraftAction =
    redraftRequest && draft.draftStatus !== 'sent'
      ? { label: 'Redraft', onPress: () => replaceDraft(redraftRequest) }
      : undefined

  if (draft.draftStatus !== 'pending') {
    return (
      <>
        <ErrorNotice message={action.error} action={redraftAction} />
        <SentControls draft={draft} actions={actions} />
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
      <ErrorNotice message={action.error} action={redraftAction} />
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
      {isEditing && (
        <DraftEditSheet
          record={record}
          draft={draft}
          onSave={actions.editDraft}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  )
}
