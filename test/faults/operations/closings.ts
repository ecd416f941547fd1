import {
  canEditHolidays,
  canEditKeyDate,
  canManageClosing,
  HOLIDAY_CALENDARS,
  KEY_DATE_NAMES,
  KEY_DATES,
  listKeyDeadlines,
  planDateMove,
} from '@keyday/shared'
import * as records from '../../../apps/mobile/src/data/create-records'
import { NoCandidateError } from '../random'
import { INITIAL_DATES } from '../seed-workspace'
import { pickDate } from './pick-values'

function listEditableDeadlines({ role }, closing) {
  return listKeyDeadlines(closing).filter(({ name }) => canEditKeyDate(role, name))
}

export async function createClosing(client) {
  const { user, workspace, writer } = client
  const closingId = client.createId()
  const fields = {
    ...INITIAL_DATES,
    address: client.createUniqueText('Address'),
    purchasePriceCents: 0,
    side: 'buyer',
    status: 'active',
  }
  for (const name of KEY_DATE_NAMES) {
    if (!canEditKeyDate(user.role, name)) fields[KEY_DATES[name].field] = null
  }
  await client.sendWrite({
    name: 'createClosing',
    input: { closingId, fields },
    send: () => records.createClosing(writer, closingId, fields),
  })
  const addUserIds = workspace.users.map(({ id }) => id)
  await client.callServer('updateTeam', { id: closingId }, { addUserIds, removeUserIds: [] })
}

/** The seeded closings are kept, because a deleted closing's changes cannot be checked. */
export async function deleteClosing(client, closing) {
  if (client.workspace.seededClosingIds.includes(closing.id)) throw new NoCandidateError()
  await client.callServer('deleteClosing', closing)
}

export async function updateClosing(client, closing) {
  const changes = client.random.pickItem([
    { address: client.createUniqueText('Address') },
    { purchasePriceCents: client.random.pickInteger(1, 100_000_000) },
  ])
  await client.callServer('updateClosing', closing, { changes })
}

/** Omits `closed`, whose precondition depends on today's date. */
export async function setClosingStatus(client, closing) {
  const status = closing.status === 'active' ? 'cancelled' : 'active'
  await client.callServer('setClosingStatus', closing, { status })
}

/** Removes one member and adds everyone else, so that teams stay large. */
export async function updateTeam(client, closing) {
  if (!canManageClosing(client.user, closing)) throw new NoCandidateError()
  const userIds = client.workspace.users.map(({ id }) => id)
  await client.callServer('updateTeam', closing, {
    addUserIds: userIds.filter((id) => !closing.memberIds.includes(id)),
    removeUserIds: [client.random.pickItem(closing.memberIds)],
  })
}

export async function moveDates(client, closing) {
  const { random, user } = client
  const name = random.pickItem(KEY_DATE_NAMES.filter((other) => canEditKeyDate(user.role, other)))
  const changes = { [KEY_DATES[name].field]: random.pickBoolean(90) ? pickDate(random) : null }
  if (canEditHolidays(user.role) && random.pickBoolean(20)) {
    changes.holidays = random.pickItem(HOLIDAY_CALENDARS)
  }
  const { fingerprint } = planDateMove(await client.loadItems(closing), changes)
  const reason = client.createUniqueText('Reason')
  await client.callServer('moveDates', closing, { changes, fingerprint, reason })
}

export async function setDateMet(client, closing) {
  const { name, date, isMet } = client.random.pickItem(listEditableDeadlines(client.user, closing))
  await client.callServer('setDateMet', closing, { keyDate: name, expectedDate: date, met: !isMet })
}

export async function confirmFunding(client, closing) {
  const funding = listEditableDeadlines(client.user, closing).find(({ name }) => name === 'funding')
  if (!funding) throw new NoCandidateError()
  await client.callServer('confirmFunding', closing, {
    expectedDate: funding.date,
    confirmed: closing.fundingConfirmedBy === null,
  })
}
