import { expect, test } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { createTestClosing } from '../support/test-closing'

const workspace = await createTestWorkspace()

function updateLender(closing, changes) {
  return closing.call('updateParty', { partyId: 'lender', changes })
}

test('a new email is normalized and recorded', async () => {
  const closing = await createTestClosing(workspace)

  await updateLender(closing, { email: ' Marcus <Loans@Lender.example> ' })

  expect((await closing.readChild('parties', 'lender')).email).toBe('loans@lender.example')
  expect(await closing.listHistory()).toMatchObject([
    {
      subject: 'party',
      changes: [{ field: 'email', from: 'marcus@lender.example', to: 'loans@lender.example' }],
    },
  ])
})

test('two addresses in the email field are refused', async () => {
  const closing = await createTestClosing(workspace)
  await expect(updateLender(closing, { email: 'a@example.com; b@example.com' })).rejects.toThrow(
    'Add a second party',
  )
})

test("a new role is copied to the party's requests", async () => {
  const closing = await createTestClosing(workspace)
  await updateLender(closing, { role: 'attorney' })
  expect((await closing.readChild('documents', 'appraisal')).requestedFromRole).toBe('attorney')
})

test("a deleted party's requests stay addressed to the role", async () => {
  const closing = await createTestClosing(workspace)

  await closing.call('deleteParty', { partyId: 'lender' })

  expect(await closing.readChild('parties', 'lender')).toBeNull()
  expect(await closing.readChild('documents', 'appraisal')).toMatchObject({
    requestedFromPartyId: null,
    requestedFromRole: 'lender',
  })
  expect(await closing.listHistory()).toMatchObject([
    {
      action: 'removed',
      label: 'Marcus Oyelaran',
      changes: [{ from: 'lender' }, { from: 'marcus@lender.example' }],
    },
  ])
})
