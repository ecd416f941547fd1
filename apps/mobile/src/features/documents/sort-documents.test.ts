import { expect, it } from 'vitest'
import { sortDocuments } from './sort-documents'

it('sorts by due date, then by name, with undated documents last', () => {
  const documents = [
    { name: 'Deed', dueDate: null },
    { name: 'Addendum', dueDate: null },
    { name: 'Binder', dueDate: '2027-03-12' },
    { name: 'Survey', dueDate: '2027-03-09' },
  ]
  expect(sortDocuments(documents).map(({ name }) => name)).toEqual([
    'Survey',
    'Binder',
    'Addendum',
    'Deed',
  ])
})
