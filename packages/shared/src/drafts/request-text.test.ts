import { expect, it } from 'vitest'
import { buildClosing, buildDocument, buildParty } from '../../../../dev/sample/build-records'
import { createThreadTitle } from './request-text'

const closing = buildClosing()
const contents = {
  closing,
  tasks: [],
  documents: [buildDocument(closing, { id: 'survey', name: 'Survey' })],
  parties: [buildParty(closing), buildParty(closing, { name: 'Dana Whitlock', role: 'buyer' })],
}

it.each([
  [{ type: 'whatsLeft' }, "What's left?"],
  [{ type: 'clientUpdate' }, 'Update for Dana Whitlock'],
  [{ type: 'chase', documentIds: ['survey', 'deleted'], partyId: null }, 'Survey'],
  [{ type: 'text', text: 'When is\nfunding?' }, 'When is funding?'],
])('titles a thread that starts with %j', (request, expected) => {
  expect(createThreadTitle(request, contents)).toBe(expected)
})
