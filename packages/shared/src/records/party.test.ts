import { expect, it } from 'vitest'
import { parseInput } from '../parse-input'
import { partyFieldsSchema } from './party'

const parseEmail = (email) => parseInput(partyFieldsSchema.shape.email, email)

it.each([
  'a@example.com; b@example.com',
  'a@example.com,b@example.com',
  'a@example.com and b@example.com',
  'A <a@example.com>, B <b@example.com>',
])('asks for a second party given %j', (email) => {
  expect(() => parseEmail(email)).toThrow('Add a second party')
})

it.each([
  ' Dana@Example.com ',
  'Dana Whitlock <dana@example.com>',
  'mailto:dana@example.com',
  'dana@example.com;',
  '\u202Adana@example.com\u202C',
])('normalizes the pasted address %j', (email) => {
  expect(parseEmail(email)).toBe('dana@example.com')
})

it.each(['dana', 'dana@example', 'dana@example.com?subject=x', 'dana@example.com\nBcc: x'])(
  'rejects %j',
  (email) => {
    expect(() => parseEmail(email)).toThrow('Enter an email address')
  },
)
