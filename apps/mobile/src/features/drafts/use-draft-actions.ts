import {
  type AssistantRequest,
  buildOutgoingUrl,
  type DraftFields,
  type DraftMessage,
  getOutgoingBody,
  hasErrorCode,
} from '@keyday/shared'
import * as Clipboard from 'expo-clipboard'
import { useState } from 'react'
import { Platform } from 'react-native'
import { useCallServer, useNewRecordId } from '../../shell'
import { openContactUrl } from '../parties/open-contact-url'

export interface DraftActions {
  /** True if the last approval was refused because the draft or the record had changed. */
  hasConflict: boolean
  approveDraft: () => Promise<void>
  discardDraft: () => Promise<void>
  editDraft: (expectedRevision: number, changes: Partial<DraftFields>) => Promise<void>
  /** Discards the draft and resolves to the ID of its replacement. */
  replaceDraft: (request: AssistantRequest) => Promise<string>
  openInApp: () => Promise<void>
  copyText: () => Promise<unknown>
}

export function useDraftActions(draft: DraftMessage): DraftActions {
  const callServer = useCallServer()
  const approvalId = useNewRecordId()
  const replacementRunId = useNewRecordId()
  // The revision that this user has had the chance to read. A teammate's edit fails one approval.
  const [reviewedRevision, setReviewedRevision] = useState(draft.draftRevision)
  const [hasConflict, setHasConflict] = useState(false)
  const { closingId, threadId, id: messageId } = draft
  const openInApp = (): Promise<void> => openContactUrl(buildOutgoingUrl(draft, Platform.OS))
  const discardDraft = (): Promise<void> => callServer('discardDraft', { closingId, messageId })

  return {
    hasConflict,
    async approveDraft() {
      try {
        await callServer('approveDraft', {
          closingId,
          messageId,
          approvalId,
          expectedRevision: Math.min(reviewedRevision, draft.draftRevision),
        })
      } catch (error) {
        setHasConflict(hasErrorCode(error, 'aborted'))
        if (hasErrorCode(error, 'aborted')) setReviewedRevision(draft.draftRevision)
        throw error
      }
      await openInApp()
    },
    discardDraft,
    async editDraft(expectedRevision, changes) {
      await callServer('updateDraft', { closingId, messageId, expectedRevision, changes })
      setReviewedRevision(expectedRevision + 1)
    },
    async replaceDraft(request) {
      await discardDraft()
      return (
        await callServer('assistantReply', {
          closingId,
          threadId,
          runId: replacementRunId,
          request,
        })
      ).messageId
    },
    openInApp,
    copyText: () => Clipboard.setStringAsync(getOutgoingBody(draft)),
  }
}
