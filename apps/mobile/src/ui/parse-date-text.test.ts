import { expect, it } from 'vitest'
import { parseDateText } from './parse-date-text'

const TODAY = '2027-03-10'

it.each([
  '2027-03-20',
  '2027/03/20',
  '3/20/2027',
  '03/20/27',
  '3-20-2027',
  '3.20.2027',
  '3/20',
  ' 3 / 20 / 2027 ',
  '03202027',
  'Mar 20',
  'MARCH 20',
  'Mar. 20, 2027',
  'March 20th',
  '20 March 2027',
  '20-Mar-2027',
  'Sat, Mar 20',
  'Saturday, March 20, 2027.',
])('parses %j', (text) => {
  expect(parseDateText(text, TODAY)).toBe('2027-03-20')
})

it.each([
  '2/30/2027',
  'March',
  '20',
  '3/20/202',
  'Fri, Mar 20',
  'Mar 20 or Mar 21',
  'Mar 20 - 22',
  'Friday',
  'soon',
])('rejects %j', (text) => {
  expect(parseDateText(text, TODAY)).toBeNull()
})

it.each([
  ['1/15', '2026-12-20', '2027-01-15'],
  ['12/28', '2027-01-08', '2026-12-28'],
  ['8/15', '2027-01-08', '2027-08-15'],
  ['tomorrow', '2027-12-31', '2028-01-01'],
])('infers the year of %j typed on %s', (text, today, expected) => {
  expect(parseDateText(text, today)).toBe(expected)
})
