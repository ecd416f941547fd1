import { beforeEach, describe, expect, test } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { setClock } from '../support/clock'
import { stubFailureLog } from '../support/failure-log'
import {
  createDeferredResponse,
  respondWithStatus,
  respondWithText,
  respondWithToolCall,
  startModelServer,
} from '../support/model-server'
import { CHASE_REQUEST, createTestClosing, NOW } from '../support/test-closing'

stubFailureLog()

const REQUEST = { type: 'text', text: 'Write it in Spanish' }
const SPANISH_BODY = 'Hola Marcus, ¿puede enviar el informe antes del 13 de marzo?'
const respondInSpanish = respondWithText(`Informe de tasación\n\n${SPANISH_BODY}`)
const respondWithChase = (reword) =>
  respondWithToolCall('draft_chase', { documentId: 'appraisal', reword })
let workspace, closing

beforeEach(async () => {
  // New users keep the file's requests within the per-user rate limit.
  workspace = await createTestWorkspace()
  setClock(NOW)
  closing = await createTestClosing(workspace)
})

test.each([
  ['report_whats_left', {}, { type: 'whatsLeft' }],
  ['draft_client_update', {}, { type: 'clientUpdate' }],
  ['draft_chase', { documentId: 'appraisal' }, CHASE_REQUEST],
])('%s gives the reply of the quick action', async (name, toolArguments, quickAction) => {
  await startModelServer(respondWithToolCall(name, toolArguments))
  const identicalClosing = await createTestClosing(workspace)
  const { kind, body, links } = await identicalClosing.askAssistant(quickAction)

  expect(await closing.askAssistant(REQUEST)).toMatchObject({ kind, body, links })
})

test('the model cannot chase within the 24 hours', async () => {
  await startModelServer(respondWithChase(false))
  await closing.approveDraft(await closing.askAssistant(CHASE_REQUEST))
  expect(await closing.askAssistant(REQUEST)).toMatchObject({
    kind: 'text',
    body: expect.stringContaining('24 hours'),
  })
})

test("a teammate's chase during the run prevents a second draft", async () => {
  const deferred = createDeferredResponse()
  await startModelServer(deferred.handler)
  const pendingReply = closing.askAssistant(REQUEST)
  const response = await deferred.received
  const teammateDraft = await closing.askAssistant(CHASE_REQUEST, {}, workspace.agent)

  respondWithChase(false)(response)

  expect((await pendingReply).kind).toBe('text')
  expect((await closing.readChild('documents', 'appraisal')).pendingDraftId).toBe(teammateDraft.id)
})

describe('rewording a new draft', () => {
  test('uses wording that keeps the facts', async () => {
    await startModelServer(respondWithChase(true), respondInSpanish)
    expect(await closing.askAssistant(REQUEST)).toMatchObject({
      draftSubject: 'Informe de tasación',
      body: SPANISH_BODY,
      draftTo: 'marcus@lender.example',
    })
  })

  test.each([
    ['date', 'Please send it by April 13.'],
    ['amount', 'The fee is $500.'],
    ['address', 'Mail it to 13 Elm Street.'],
    ['link', 'Upload it at https://portal.example/upload'],
    ['email', 'Send it to other@example.com'],
  ])('uses the composed draft if the model invents this fact: %s', async (_fact, sentence) => {
    await startModelServer(respondWithChase(true), respondWithText(`Appraisal\n\n${sentence}`))
    const identicalClosing = await createTestClosing(workspace)
    const { draftSubject, body } = await identicalClosing.askAssistant(CHASE_REQUEST)

    expect(await closing.askAssistant(REQUEST)).toMatchObject({ draftSubject, body })
  })
})

describe('rewording the pending draft', () => {
  const respondWithReword = respondWithToolCall('reword_pending_draft')
  let draft
  beforeEach(async () => {
    draft = await closing.askAssistant(CHASE_REQUEST)
  })

  test('replaces it', async () => {
    await startModelServer(respondWithReword, respondInSpanish)

    const newDraft = await closing.askAssistant(REQUEST)

    expect(newDraft).toMatchObject({
      draftStatus: 'pending',
      body: SPANISH_BODY,
      draftTo: draft.draftTo,
      draftFacts: draft.draftFacts,
    })
    expect((await closing.readChild('messages', draft.id)).draftStatus).toBe('discarded')
    expect((await closing.readChild('documents', 'appraisal')).pendingDraftId).toBe(newDraft.id)
  })

  test.each([
    ['invents a fact', 'text', respondWithText('Appraisal\n\nThe fee is $500.')],
    ['fails', 'error', respondWithStatus(500)],
  ])('keeps it if the model %s', async (_title, expectedKind, handler) => {
    await startModelServer(respondWithReword, handler)

    expect((await closing.askAssistant(REQUEST)).kind).toBe(expectedKind)
    expect(await closing.readChild('messages', draft.id)).toEqual(draft)
  })

  test('makes no new draft if a teammate approves it during the run', async () => {
    const deferred = createDeferredResponse()
    await startModelServer(respondWithReword, deferred.handler)
    const pendingReply = closing.askAssistant(REQUEST)
    const response = await deferred.received
    await closing.approveDraft(draft, workspace.agent)

    respondInSpanish(response)

    expect((await pendingReply).kind).toBe('text')
    expect((await closing.readChild('messages', draft.id)).draftStatus).toBe('sent')
  })
})
