import type { AssistantRequest } from '@keyday/shared'
import type { AssistantContext, Reply } from './context'
import { draftChase } from './drafts/chase'
import { draftClientUpdate } from './drafts/client-update'
import { answerQuestion } from './questions/answer-question'
import { reportWhatsLeft } from './reports/whats-left'

/** Composes the reply to `request` from the record alone. */
export function composeReply(request: AssistantRequest, context: AssistantContext): Reply {
  switch (request.type) {
    case 'whatsLeft':
      return reportWhatsLeft(context)
    case 'clientUpdate':
      return draftClientUpdate(context)
    case 'chase':
      return draftChase(request, context)
    case 'text':
      return answerQuestion(request.text, context)
  }
}
