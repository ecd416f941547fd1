import { expect, it } from 'vitest'
import { describeRecipients } from './describe-draft'

it('names every recipient, and a shared role once', () => {
  const draftRecipients = [
    { name: 'Dana', role: 'buyer' },
    { name: 'Sam', role: 'buyer' },
  ]
  expect(describeRecipients({ draftRecipients })).toBe('To Dana and Sam, buyer')
})
