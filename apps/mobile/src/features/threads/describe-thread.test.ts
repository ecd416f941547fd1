import { expect, it } from 'vitest'
import { buildClosing, buildThread } from '../../../../../dev/sample/build-records'
import { describeLastMessage } from './describe-thread'

const closing = buildClosing({ address: '77 Tern Hollow, Round Rock, TX' })

it.each([
  ['Draft: 77 Tern Hollow: survey', 'Draft: survey'],
  ['Met the seller at 77 Tern Hollow: all good', 'Met the seller at 77 Tern Hollow: all good'],
  ['', 'No messages yet'],
])('describes the last message %j', (lastMessagePreview, expected) => {
  expect(describeLastMessage(buildThread(closing, { lastMessagePreview }))).toBe(expected)
})
