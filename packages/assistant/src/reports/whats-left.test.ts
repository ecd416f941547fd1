import { expect, it } from 'vitest'
import {
  buildClosing,
  buildDocument,
  buildParty,
  buildTask,
} from '../../../../dev/sample/build-records'
import { buildContext } from '../../test/build-context'
import { reportWhatsLeft } from './whats-left'

const closing = buildClosing({ effectiveDate: '2027-03-01', appraisalDate: '2027-03-12' })
const context = buildContext(closing, {
  parties: [buildParty(closing)],
  tasks: [
    buildTask(closing, { title: 'Hand over the keys', anchorDate: 'funding' }),
    buildTask(closing, {
      title: 'Book the inspection',
      dueDate: '2027-03-08',
      assigneeId: 'priya',
    }),
  ],
  documents: [buildDocument(closing, { anchorDate: 'appraisal', requestedFromRole: 'lender' })],
})

it('leads with what puts the next deadline at risk', () => {
  expect(reportWhatsLeft(context).body).toBe(
    'Next deadline: Appraisal, Fri, Mar 12 (in 2 days). Due by then and still open: “Appraisal report” and “Book the inspection”.\n\nLeft to do: 1 key date, 2 tasks and 1 document (1 late).',
  )
})

it('links each item by urgency, with its timing and who has it', () => {
  expect(
    reportWhatsLeft(context).links.map(({ label, detail, isLate }) => [label, detail, isLate]),
  ).toEqual([
    ['Book the inspection', '2 days late · Priya Raman', true],
    ['Appraisal', 'Fri, Mar 12', false],
    ['Appraisal report', 'Fri, Mar 12 · Marcus Oyelaran', false],
    ['Hand over the keys', 'Waiting on date · Unassigned', false],
  ])
})

it('says so if nothing is open', () => {
  expect(reportWhatsLeft(buildContext(buildClosing())).body).toMatch(/^Nothing is left/)
})
