import { buildChecklist, extractChecklistItems } from '@keyday/shared'
import { expect, test } from 'vitest'
import { buildClosing, buildDocument, buildTask } from '../../../../../dev/sample/build-records'
import { describeChecklist, excludeItems, resolveChecklist } from './checklist-choice'

const closing = buildClosing()
const savedChecklist = {
  id: 'condo',
  ownerId: 'user',
  createdAt: 0,
  name: 'Condo',
  items: extractChecklistItems({
    tasks: [
      buildTask(closing, { title: 'Call the HOA' }),
      buildTask(closing, { title: 'Book the elevator' }),
    ],
    documents: [buildDocument(closing, { name: 'Bylaws' })],
  }),
}

test.each([
  ['cash', buildChecklist('cash', 'florida')],
  ['condo', savedChecklist],
  ['deleted', undefined],
  [null, undefined],
])('resolves the checklist ID %j', (checklistId, expected) => {
  expect(resolveChecklist({ checklistId, contractFormId: 'florida' }, [savedChecklist])).toEqual(
    expected,
  )
})

test('omits the items at the excluded indexes', () => {
  expect(excludeItems(savedChecklist, [2, 0]).items).toMatchObject([{ title: 'Book the elevator' }])
})

test('counts tasks and document requests separately', () => {
  expect(describeChecklist(savedChecklist)).toBe('2 tasks and 1 document request')
})
