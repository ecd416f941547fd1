import { describe, expect, it } from 'vitest'
import { buildClosing } from '../../../../dev/sample/build-records'
import { checklistSchema } from '../records/checklist'
import {
  buildChecklist,
  BUILT_IN_CHECKLIST_IDS,
  CONTRACT_FORM_IDS,
  CONTRACT_FORMS,
} from './built-in'
import { getChecklistKey, scheduleChecklistItem } from './plan-checklist'

const COMBINATIONS = BUILT_IN_CHECKLIST_IDS.flatMap((checklistId) =>
  CONTRACT_FORM_IDS.map((formId) => [checklistId, formId]),
)

describe.each(COMBINATIONS)('checklist %s with contract form %s', (checklistId, formId) => {
  const checklist = buildChecklist(checklistId, formId)

  it('has 25 to 45 anchored tasks', () => {
    const tasks = checklist.items.filter(({ kind }) => kind === 'task')
    expect(tasks.length).toBeGreaterThanOrEqual(25)
    expect(tasks.length).toBeLessThanOrEqual(45)
    expect(tasks.map(({ anchorDate }) => anchorDate)).not.toContain(null)
  })

  it('addresses every document request to a role', () => {
    const roles = checklist.items
      .filter(({ kind }) => kind === 'document')
      .map(({ requestedFromRole }) => requestedFromRole)
    expect(roles.length).toBeGreaterThanOrEqual(10)
    expect(roles).not.toContain(null)
  })

  it('has unique keys', () => {
    expect(new Set(checklist.items.map(getChecklistKey)).size).toBe(checklist.items.length)
  })

  it('passes the checklist schema unchanged', () => {
    expect(checklistSchema.parse(checklist)).toEqual(checklist)
  })
})

it.each(CONTRACT_FORM_IDS)('gives a cash buyer no loan items with contract form %s', (formId) => {
  expect(JSON.stringify(buildChecklist('cash', formId))).not.toMatch(/loan|lender|financing/i)
})

it.each([
  ['texas', 'Earnest money due', '2027-11-08'],
  ['texas', 'Survey due', '2027-11-14'],
  // Thanksgiving: a Texas loan approval deadline never rolls.
  ['texas', "Buyer's loan approval due", '2027-11-25'],
  ['texas', 'Closing Disclosure received', '2027-12-03'],
  ['florida', 'Second deposit due', '2027-11-15'],
  ['florida', 'Loan approval period ends', '2027-12-06'],
])('schedules the %s deadline %j on %s', (formId, title, expected) => {
  const closing = buildClosing({
    effectiveDate: '2027-11-04',
    financingDeadline: '2027-11-25',
    signingDate: '2027-12-07',
    holidays: CONTRACT_FORMS[formId].holidays,
  })
  const item = buildChecklist('financed', formId).items.find(
    (item) => item.contractDeadline && item.title === title,
  )
  expect(scheduleChecklistItem(item, closing).dueDate).toBe(expected)
})
