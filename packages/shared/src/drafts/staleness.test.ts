import { expect, it } from 'vitest'
import {
  buildClosing,
  buildDocument,
  buildParty,
  buildTask,
} from '../../../../dev/sample/build-records'
import { addressDraft } from './recipients'
import { findStaleReason, readFactValue } from './staleness'

const closing = buildClosing({ fundingDate: '2027-03-19' })
const party = buildParty(closing, { name: 'Marcus' })
const task = buildTask(closing, { dueDate: '2027-03-12' })
const document = buildDocument(closing, { dueDate: '2027-03-12', requestedFromRole: 'lender' })
const contents = { closing, parties: [party], tasks: [task], documents: [document] }
const draft = {
  ...addressDraft([party], []),
  draftFacts: [
    { kind: 'address', targetId: closing.id, label: 'Address' },
    { kind: 'status', targetId: closing.id, label: 'Status' },
    { kind: 'keyDate', targetId: 'funding', label: 'Funding' },
    { kind: 'dateMet', targetId: 'funding', label: 'Funding' },
    { kind: 'taskDueDate', targetId: task.id, label: 'Deposit' },
    { kind: 'documentState', targetId: document.id, label: 'Survey' },
    { kind: 'documentDueDate', targetId: document.id, label: 'Survey' },
  ].map((fact) => ({ ...fact, value: readFactValue(fact, contents) })),
}

const changeClosing = (fields) => ({ closing: { ...closing, ...fields } })
const changeParty = (fields) => ({ parties: [{ ...party, ...fields }] })
const changeTask = (fields) => ({ tasks: [{ ...task, ...fields }] })
const changeDocument = (fields) => ({ documents: [{ ...document, ...fields }] })

it.each([
  ['“Survey” has arrived.', changeDocument({ status: 'received' })],
  ['“Survey” was deleted.', { documents: [] }],
  ['The party for “Survey” changed.', changeDocument({ requestedFromRole: 'seller' })],
  ['The date for “Survey” moved.', changeDocument({ dueDate: null })],
  ['The date for “Deposit” moved.', changeTask({ dueDate: '2027-03-15' })],
  ['“Deposit” is now done.', changeTask({ done: true })],
  ['The date for “Funding” moved.', changeClosing({ fundingDate: '2027-03-22' })],
  ['“Funding” is now marked met.', changeClosing({ metDates: ['funding'] })],
  ["The closing's address changed.", changeClosing({ address: '12 Oak St' })],
  ["The closing's status changed.", changeClosing({ status: 'cancelled' })],
  ['Marcus was removed from this closing.', { parties: [] }],
  ['The details for Marcus changed.', changeParty({ email: 'new@lender.example' })],
])('reports: %s', (expected, changes) => {
  expect(findStaleReason(draft, { ...contents, ...changes })).toBe(expected)
})

it.each([
  ['nothing', {}],
  ['a date that the draft does not state', changeClosing({ appraisalDate: '2027-03-15' })],
  ["an email recipient's phone number", changeParty({ phone: '(512) 555-0142' })],
])('reports no reason if %s changed', (_description, changes) => {
  expect(findStaleReason(draft, { ...contents, ...changes })).toBeNull()
})
