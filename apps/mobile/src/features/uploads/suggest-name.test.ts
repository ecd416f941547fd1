import { expect, it } from 'vitest'
import { suggestDocumentName } from './suggest-name'

it.each([
  ['Survey.PDF', 'Survey'],
  ['Survey.pdf.pdf', 'Survey'],
  ['Title__commitment .jpeg', 'Title commitment'],
  ['Addendum No.One', 'Addendum No.One'],
  ['عقد البيع.heic', 'عقد البيع'],
])('suggests a name for %j', (fileName, expected) => {
  expect(suggestDocumentName(fileName)).toBe(expected)
})
