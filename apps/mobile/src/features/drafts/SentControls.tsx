import { type DraftMessage, formatInstant } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { useActiveSession, useUserLabel } from '../../shell'
import { Button, DetailText, ErrorNotice, HStack, useAsyncAction, useToday } from '../../ui'
import { getAppName } from './describe-draft'
import type { DraftActions } from './use-draft-actions'

export function SentControls({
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
