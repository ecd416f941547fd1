import { expect, it } from 'vitest'
import { collapseWhitespace, formatList, splitWords, truncateLine } from './text'

it('splits words at the typographic punctuation of phone keyboards', () => {
  expect(splitWords('¿José’s “survey”—today…')).toEqual(['joses', 'survey', 'today'])
})

it('removes the direction marks around pasted contact details', () => {
  expect(collapseWhitespace('\u202D(512) 555-0142\u202C\u200E')).toBe('(512) 555-0142')
})

it('truncates without splitting a surrogate pair', () => {
  expect(truncateLine('abc🏠def', 5)).toBe('abc…')
})

it.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formats the list %j', (items, expected) => {
  expect(formatList(items)).toBe(expected)
})
