import { beforeEach, describe, expect, test } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { getResultCode } from '../support/call'
import { setClock } from '../support/clock'
import { CHASE_REQUEST, createTestClosing, NOW } from '../support/test-closing'

let workspace, closing, draft

beforeEach(async () => {
  // New users keep the file's requests within the per-user rate limit.
  workspace = await createTestWorkspace()
  setClock(NOW)
  closing = await createTestClosing(workspace)
  draft = await closing.askAssistant(CHASE_REQUEST)
})

/** Returns the edited draft. */
async function editDraft(changes) {
  await closing.call('updateDraft', { messageId: draft.id, expectedRevision: 1, changes })
  return closing.readChild('messages', draft.id)
}

describe('approval', () => {
  test('marks the draft sent and records the approver and the recipient', async () => {
    await closing.approveDraft(draft, workspace.agent)

    expect(await closing.readChild('messages', draft.id)).toMatchObject({
      draftStatus: 'sent',
      approval: { userId: workspace.agent.id, approvedAt: NOW },
    })
    expect(await closing.listHistory()).toMatchObject([
      { subject: 'draft', action: 'approved', changes: [{ to: 'marcus@lender.example' }] },
    ])
  })

  test("clears hasPendingDraft only with the thread's last pending draft", async () => {
    const otherDraft = await closing.askAssistant({ type: 'clientUpdate' })

    await closing.approveDraft(draft)
    expect((await closing.readChild('threads', 'thread')).hasPendingDraft).toBe(true)

    await closing.approveDraft(otherDraft)
    expect((await closing.readChild('threads', 'thread')).hasPendingDraft).toBe(false)
  })

  test('is final', async () => {
    await closing.approveDraft(draft)

    await expect(closing.approveDraft(draft)).rejects.toThrow('already approved')
    await expect(editDraft({ body: 'Changed' })).rejects.toThrow('already approved')
    await expect(closing.call('discardDraft', { messageId: draft.id })).rejects.toThrow(
      'already approved',
    )
  })

  test('is refused after a discard', async () => {
    await closing.call('discardDraft', { messageId: draft.id })
    await expect(closing.approveDraft(draft)).rejects.toThrow('already discarded')
  })

  test('is refused for a message that is not a draft', async () => {
    const { id } = await closing.askAssistant({ type: 'whatsLeft' })
    expect(await getResultCode(closing.approveDraft({ id, draftRevision: 1 }))).toBe('not-found')
  })
})

describe('editing', () => {
  test('changes the recipients, subject and body', async () => {
    const editedDraft = await editDraft({
      partyIds: ['buyer', 'lender'],
      subject: 'Appraisal',
      body: 'Hello,\n\nAny news?',
    })
    expect(editedDraft).toMatchObject({
      draftTo: 'dana@buyer.example, marcus@lender.example',
      draftSubject: 'Appraisal',
      body: 'Hello,\n\nAny news?',
      draftRevision: 2,
    })
  })

  test('keeps the subject on one line', async () => {
    const { draftSubject } = await editDraft({ subject: 'Hello\r\nBcc: other@example.com' })
    expect(draftSubject).toBe('Hello Bcc: other@example.com')
  })

  test("does not overwrite a teammate's edit", async () => {
    await editDraft({ body: 'First edit' })
    expect(await getResultCode(editDraft({ body: 'Second edit' }))).toBe('aborted')
  })

  test('refuses a recipient who is not a party', async () => {
    await expect(editDraft({ partyIds: ['unknown'] })).rejects.toThrow('no longer on this closing')
  })

  test('refuses a recipient with no contact details', async () => {
    await closing.call('updateParty', { partyId: 'buyer', changes: { email: null } })
    await expect(editDraft({ partyIds: ['buyer', 'lender'] })).rejects.toThrow(
      'Dana Whitfield has no email',
    )
  })
})

describe('bank details', () => {
  test.each([
    { body: 'Routing number 021000021' },
    { body: 'Wire it to account 4839201756' },
    { body: 'Card 4111 1111 1111 1111' },
    { subject: 'SSN 123-45-6789' },
  ])('an edit with %j is refused', async (changes) => {
    expect(await getResultCode(editDraft(changes))).toBe('invalid-argument')
  })

  test('other long numbers can be sent', async () => {
    const body = 'Call (512) 555-0142 about loan 4839201756, MLS 7654321, 78745-1234, $615,000.'
    await closing.approveDraft(await editDraft({ body }))
    expect(await closing.readChild('messages', draft.id)).toMatchObject({
      draftStatus: 'sent',
      body,
    })
  })

  test('a draft that took a number from the record cannot be approved', async () => {
    await closing.call('discardDraft', { messageId: draft.id })
    await closing.call('updateDocument', {
      documentId: 'appraisal',
      changes: { name: 'Statement for account 4839201756' },
    })
    const newDraft = await closing.askAssistant(CHASE_REQUEST)

    expect(await getResultCode(closing.approveDraft(newDraft))).toBe('invalid-argument')
  })
})
