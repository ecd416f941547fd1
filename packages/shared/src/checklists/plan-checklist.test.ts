import { describe, expect, it } from 'vitest'
import { buildClosing, buildDocument, buildTask } from '../../../../dev/sample/build-records'
import { buildChecklist } from './built-in'
import { defineTask } from './define-item'
import {
  extractChecklistItems,
  getChecklistKey,
  getExistingChecklistKeys,
  scheduleChecklistItem,
} from './plan-checklist'

const closing = buildClosing({ effectiveDate: '2027-03-01', signingDate: '2027-03-11' })
const { items } = buildChecklist('financed', 'texas')
const records = {
  tasks: items.filter(({ kind }) => kind === 'task').map((item) => buildTask(closing, item)),
  documents: items
    .filter(({ kind }) => kind === 'document')
    .map((item) => buildDocument(closing, { ...item, name: item.title })),
}

describe('getExistingChecklistKeys', () => {
  it('covers every item of an applied checklist, so a second application adds nothing', () => {
    expect(getExistingChecklistKeys(records)).toEqual(new Set(items.map(getChecklistKey)))
  })

  it('recognizes a renamed item', () => {
    const checklistKey = getChecklistKey(items[0])
    const tasks = [buildTask(closing, { title: 'Renamed', checklistKey })]
    expect(getExistingChecklistKeys({ tasks, documents: [] })).toContain(checklistKey)
  })

  it('ignores letter case, spacing and apostrophe style', () => {
    const documents = [buildDocument(closing, { name: 'SELLER’S  Disclosure' })]
    expect(getExistingChecklistKeys({ tasks: [], documents })).toContain(
      getChecklistKey({ kind: 'document', title: "Seller's disclosure" }),
    )
  })
})

describe('scheduleChecklistItem', () => {
  it('anchors an item that falls before the effective date to that date', () => {
    expect(scheduleChecklistItem(defineTask('Task', 'signing', -11), closing)).toMatchObject({
      anchorDate: 'effective',
      offsetDays: 0,
      dueDate: '2027-03-01',
    })
  })

  it('keeps the anchor of an item that falls on the effective date', () => {
    expect(scheduleChecklistItem(defineTask('Task', 'signing', -10), closing).anchorDate).toBe(
      'signing',
    )
  })

  it('leaves an item waiting if its anchor is not set', () => {
    expect(scheduleChecklistItem(defineTask('Task', 'funding', -2), closing)).toMatchObject({
      anchorDate: 'funding',
      dueDate: null,
    })
  })
})

describe('extractChecklistItems', () => {
  it('recovers the items of an applied checklist', () => {
    expect(new Set(extractChecklistItems(records))).toEqual(new Set(items))
  })

  it('omits an upload that was never requested', () => {
    const documents = [buildDocument(closing, { status: 'received' })]
    expect(extractChecklistItems({ tasks: [], documents })).toEqual([])
  })
})
