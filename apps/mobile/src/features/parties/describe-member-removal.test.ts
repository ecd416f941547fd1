import { expect, test } from 'vitest'
import { buildClosing, buildTask, buildUser } from '../../../../../dev/sample/build-records'
import { describeMemberRemoval } from './describe-member-removal'

test.each([
  [false, 'They lose access to this closing at once. Their 1 open task will become unassigned.'],
  [true, 'You lose access to this closing at once. Your 1 open task will become unassigned.'],
])("counts the member's open tasks when isSelf is %s", (isSelf, expected) => {
  const closing = buildClosing()
  const member = buildUser()
  const tasks = [
    buildTask(closing, { assigneeId: member.id }),
    buildTask(closing, { assigneeId: member.id, done: true }),
    buildTask(closing),
  ]
  expect(describeMemberRemoval(member, tasks, isSelf)).toBe(expected)
})

test('says that the workspace owner keeps access', () => {
  expect(describeMemberRemoval(buildUser({ role: 'owner' }), [], false)).toBe(
    'As the workspace owner, they can still see this closing.',
  )
})
