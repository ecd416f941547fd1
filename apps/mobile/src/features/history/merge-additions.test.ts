import type { HistoryEntry } from '@keyday/shared'
import { expect, test } from 'vitest'
import { buildClosing, buildParty, buildTask } from '../../../../../dev/sample/build-records'
import { mergeAdditions } from './merge-additions'

const closing = buildClosing({ address: '12 Oak St', createdAt: 1 })
const contents = {
  closing,
  parties: [buildParty(closing, { name: 'Dana', createdAt: 4 })],
  tasks: [],
  documents: [],
}
const removal: HistoryEntry = {
  id: 'entry',
  userId: 'remover',
  createdAt: 3,
  subject: 'task',
  subjectId: 'task',
  label: 'Survey',
  action: 'removed',
  changes: [],
  reason: null,
  origin: { ownerId: 'creator', createdAt: 2 },
}

function summarizeEntries(entries: HistoryEntry[]) {
  return entries.map(({ action, label }) => `${action} ${label}`)
}

test('derives the additions of current and deleted records, newest first', () => {
  expect(summarizeEntries(mergeAdditions([removal], contents, false))).toEqual([
    'added Dana',
    'removed Survey',
    'added Survey',
    'added 12 Oak St',
  ])
})

test('omits additions that are older than the loaded page', () => {
  expect(summarizeEntries(mergeAdditions([removal], contents, true))).toEqual([
    'added Dana',
    'removed Survey',
  ])
})

test('omits the items that a checklist added', () => {
  const tasks = [buildTask(closing, { checklistKey: 'task:survey due' })]
  expect(summarizeEntries(mergeAdditions([], { ...contents, tasks }, false))).toEqual([
    'added Dana',
    'added 12 Oak St',
  ])
})
