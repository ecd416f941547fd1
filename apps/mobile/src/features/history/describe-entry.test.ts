import type { HistoryChange, HistoryEntry } from '@keyday/shared'
import { expect, test } from 'vitest'
import { describeEntry } from './describe-entry'

function describeFields(fields: Partial<HistoryEntry>) {
  return describeEntry(
    {
      id: 'entry',
      userId: 'user',
      createdAt: 0,
      subject: 'task',
      subjectId: 'task',
      label: 'Survey',
      action: 'changed',
      changes: [],
      reason: null,
      origin: null,
      ...fields,
    },
    { today: '2027-03-10', parties: [], getUserLabel: () => 'Priya' },
  )
}

test.each([
  [null, '2027-03-26', 'Funding: set to Mar\u00A026'],
  ['2027-03-26', '2028-01-04', 'Funding: moved from Mar\u00A026 to Jan\u00A04,\u00A02028'],
  ['2027-03-26', null, 'Funding: cleared, was Mar\u00A026'],
])('titles a key date change from %j to %j', (from, to, title) => {
  const changes = [{ field: 'fundingDate', from, to }]
  expect(describeFields({ subject: 'keyDate', label: 'Funding', changes })).toEqual({
    title,
    lines: [],
  })
})

test('titles a status change by its outcome', () => {
  const changes = [{ field: 'status', from: 'closed', to: 'active' }]
  expect(describeFields({ subject: 'closing', changes }).title).toBe('Reopened the closing')
})

test.each<[HistoryChange, string]>([
  [{ field: 'purchasePriceCents', from: 0, to: 45_000_000 }, 'Price: none → $450,000'],
  [{ field: 'assigneeId', from: 'user', to: null }, 'Assignee: Priya → unassigned'],
  [{ field: 'offsetDays', from: -1, to: 2 }, 'Offset: 1 day before → 2 days after'],
  [{ field: 'anchorDate', from: null, to: 'option' }, 'Counted from: none → Option period ends'],
  [{ field: 'role', from: 'hoa', to: 'buyer_agent' }, "Role: HOA → Buyer's agent"],
  [{ field: 'contractDeadline', from: false, to: true }, 'Contract deadline: no → yes'],
  [
    { field: 'requestedFromPartyId', from: 'party', to: null },
    'Requested from: a removed party → none',
  ],
  [{ field: 'title', from: 'عقد', to: 'مسح' }, 'Title: from “عقد” to “مسح”'],
  [
    { field: 'dueDate', from: '2027-03-18', to: null, itemLabel: 'Wire funds' },
    'Wire funds: Mar\u00A018 → no date',
  ],
])('describes the change %j', (change, expected) => {
  expect(describeFields({ changes: [change] }).lines).toEqual([expected])
})

test('lists the last values of a removed record', () => {
  const changes = [{ field: 'dueDate', from: '2027-03-18', to: null }]
  expect(describeFields({ action: 'removed', changes })).toEqual({
    title: 'Removed task “Survey”',
    lines: ['Due: Mar\u00A018'],
  })
})
