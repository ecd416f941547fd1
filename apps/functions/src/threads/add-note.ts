import { defineClosingCallable } from '../callable/define-closing-callable'
import { getLastMessageFields, writeUserMessage } from './thread-state'

export const addNote = defineClosingCallable(
  'addNote',
  async ({ threadId, messageId, body }, transaction) => {
    const [existingMessage] = await Promise.all([
      transaction.findChild('messages', messageId),
      transaction.requireChild('threads', threadId),
    ])
    if (existingMessage) return
    writeUserMessage(transaction, { id: messageId, threadId, kind: 'note', body })
    transaction.updateChild('threads', threadId, getLastMessageFields(transaction, `Note: ${body}`))
  },
)
