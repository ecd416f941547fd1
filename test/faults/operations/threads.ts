import * as records from '../../../apps/mobile/src/data/create-records'
import * as ownRecords from '../../../apps/mobile/src/data/own-records'
import { queryMessages, queryUnreadThreads } from '../../../apps/mobile/src/data/queries'

async function pickPendingDraft(client, closing) {
  const thread = await client.pickChild(closing, 'threads', (other) => other.hasPendingDraft)
  const messages = await client.readQuery(queryMessages(closing.id, thread.id))
  return client.random.pickItem(messages.filter(({ draftStatus }) => draftStatus === 'pending'))
}

function sendApproval(client, closing, draft) {
  return client.callServer('approveDraft', closing, {
    messageId: draft.id,
    expectedRevision: draft.draftRevision,
    approvalId: client.createId(),
  })
}

export async function createThread(client, closing) {
  const threadId = client.createId()
  const title = client.createUniqueText('Thread')
  await client.sendWrite({
    name: 'createThread',
    input: { closingId: closing.id, threadId, fields: { title } },
    send: () => records.createThread(client.writer, closing, threadId, title),
  })
}

export async function addNote(client, closing) {
  const thread = await client.pickChild(closing, 'threads')
  await client.callServer('addNote', closing, {
    threadId: thread.id,
    messageId: client.createId(),
    body: client.createUniqueText('Note'),
  })
}

export async function askAssistant(client, closing) {
  const thread = await client.pickChild(closing, 'threads')
  await client.callServer('assistantReply', closing, {
    threadId: thread.id,
    runId: client.createId(),
    request: client.random.pickItem([
      { type: 'whatsLeft' },
      { type: 'clientUpdate' },
      { type: 'text', text: 'When is funding?' },
    ]),
  })
}

/** Ignores the countdown on the Chase button, so that the server must enforce the 24 hours. */
export async function chaseDocument(client, closing) {
  const document = await client.pickChild(closing, 'documents', ({ fileKey }) => fileKey === null)
  const party = await client.pickChild(closing, 'parties')
  const documentIds = [document.id]
  if (client.random.pickBoolean(30)) {
    documentIds.push((await client.pickChild(closing, 'documents')).id)
  }
  return client.callServer('assistantReply', closing, {
    threadId: null,
    runId: client.createId(),
    request: { type: 'chase', documentIds, partyId: party.id },
  })
}

export async function chaseAndApprove(client, closing) {
  const { threadId, messageId } = await chaseDocument(client, closing)
  const messages = await client.readQuery(queryMessages(closing.id, threadId))
  const draft = client.random.pickItem(messages.filter(({ id }) => id === messageId))
  await sendApproval(client, closing, draft)
}

export async function approveDraft(client, closing) {
  await sendApproval(client, closing, await pickPendingDraft(client, closing))
}

export async function updateDraft(client, closing) {
  const draft = await pickPendingDraft(client, closing)
  await client.callServer('updateDraft', closing, {
    messageId: draft.id,
    expectedRevision: draft.draftRevision,
    changes: { body: client.createUniqueText('Body') },
  })
}

export async function discardDraft(client, closing) {
  const draft = await pickPendingDraft(client, closing)
  await client.callServer('discardDraft', closing, { messageId: draft.id })
}

export async function markThreadRead(client) {
  const threadRead = client.random.pickItem(await client.readQuery(queryUnreadThreads(client.user)))
  await client.sendWrite({
    name: 'markThreadRead',
    input: threadRead,
    send: () => ownRecords.markThreadRead(client.writer, threadRead),
  })
}
