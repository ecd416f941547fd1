import { capitalizeFirst, formatCount, type Task, type User } from '@keyday/shared'

export function describeMemberRemoval(member: User, tasks: Task[], isSelf: boolean): string {
  const pronoun = isSelf ? 'you' : 'they'
  const access =
    member.role === 'owner'
      ? `As the workspace owner, ${pronoun} can still see this closing.`
      : `${capitalizeFirst(pronoun)} lose access to this closing at once.`
  const openTasks = tasks.filter(({ done, assigneeId }) => !done && assigneeId === member.id)
  if (openTasks.length === 0) return access
  return `${access} ${isSelf ? 'Your' : 'Their'} ${formatCount(openTasks.length, 'open task')} will become unassigned.`
}
