import * as records from '../../../apps/mobile/src/data/create-records'
import { pickAnchor, pickDate, pickSchedule } from './pick-values'

const PARTY_ROLES = ['buyer', 'lender', 'title']

export async function createParty(client, closing) {
  const partyId = client.createId()
  const fields = {
    name: client.createUniqueText('Party'),
    role: client.random.pickItem(PARTY_ROLES),
    email: 'party@client.example',
    phone: null,
  }
  await client.sendWrite({
    name: 'createParty',
    input: { closingId: closing.id, partyId, fields },
    send: () => records.createParty(client.writer, closing, partyId, fields),
  })
}

export async function updateParty(client, closing) {
  const party = await client.pickChild(closing, 'parties')
  const changes = client.random.pickItem([
    { name: client.createUniqueText('Party') },
    { role: client.random.pickItem(PARTY_ROLES) },
    { email: `${client.createId().toLowerCase()}@client.example` },
  ])
  await client.callServer('updateParty', closing, { partyId: party.id, changes })
}

export async function deleteParty(client, closing) {
  const party = await client.pickChild(closing, 'parties')
  await client.callServer('deleteParty', closing, { partyId: party.id })
}

export async function createTask(client, closing) {
  const items = await client.loadItems(closing)
  const taskId = client.createId()
  const fields = {
    title: client.createUniqueText('Task'),
    assigneeId: client.random.pickItem([null, ...closing.memberIds]),
    contractDeadline: false,
    schedule: pickSchedule(client.random),
  }
  await client.sendWrite({
    name: 'createTask',
    input: { closingId: closing.id, taskId, fields },
    send: () => records.createTask(client.writer, items, taskId, fields),
  })
}

export async function updateTask(client, closing) {
  const { random } = client
  const task = await client.pickChild(closing, 'tasks')
  const changes = random.pickItem([
    { done: !task.done },
    { title: client.createUniqueText('Task') },
    { assigneeId: random.pickItem(closing.memberIds) },
    { schedule: pickSchedule(random) },
    { rescheduleTo: pickDate(random) },
  ])
  await client.callServer('updateTask', closing, { taskId: task.id, changes })
}

export async function deleteTask(client, closing) {
  const task = await client.pickChild(closing, 'tasks')
  await client.callServer('deleteTask', closing, { taskId: task.id })
}

export async function applyChecklist(client, closing) {
  const items = ['task', 'document'].map((kind) => ({
    ...pickAnchor(client.random),
    kind,
    title: client.createUniqueText('Item'),
    contractDeadline: false,
    requestedFromRole: kind === 'document' ? 'lender' : null,
  }))
  const checklist = { name: client.createUniqueText('Checklist'), items }
  await client.callServer('applyChecklist', closing, { checklist })
}

export async function createDocumentRequest(client, closing) {
  const items = await client.loadItems(closing)
  const party = await client.pickChild(closing, 'parties')
  const documentId = client.createId()
  const fields = {
    name: client.createUniqueText('Document'),
    requestedFromPartyId: party.id,
    requestedFromRole: party.role,
    schedule: pickSchedule(client.random),
  }
  await client.sendWrite({
    name: 'createDocumentRequest',
    input: { closingId: closing.id, documentId, fields },
    send: () => records.createDocumentRequest(client.writer, items, documentId, fields),
  })
}

export async function updateDocument(client, closing) {
  const document = await client.pickChild(closing, 'documents')
  const party = await client.pickChild(closing, 'parties')
  const changes = client.random.pickItem([
    { name: client.createUniqueText('Document') },
    { requestedFromPartyId: party.id },
    { schedule: pickSchedule(client.random) },
  ])
  await client.callServer('updateDocument', closing, { documentId: document.id, changes })
}

export async function deleteDocument(client, closing) {
  const document = await client.pickChild(closing, 'documents')
  await client.callServer('deleteDocument', closing, { documentId: document.id })
}
