import { type CalendarDate, compareByDueDate, isOverdue, type Task } from '@keyday/shared'

export const OVERDUE_TITLE = 'Overdue'

export function groupTasks(tasks: Task[], today: CalendarDate): { title: string; items: Task[] }[] {
  const openTasks = tasks.filter(({ done }) => !done).sort(compareByDueDate)
  const doneTasks = tasks
    .filter(({ done }) => done)
    .sort((left, right) => (right.doneAt ?? 0) - (left.doneAt ?? 0))
  // Nothing is overdue or upcoming on a closed or cancelled closing.
  if (tasks.some(({ closingActive }) => !closingActive)) {
    return [
      { title: 'Left open', items: openTasks },
      { title: 'Done', items: doneTasks },
    ]
  }
  return [
    { title: OVERDUE_TITLE, items: openTasks.filter(({ dueDate }) => isOverdue(dueDate, today)) },
    {
      title: 'Upcoming',
      items: openTasks.filter(({ dueDate }) => dueDate !== null && dueDate >= today),
    },
    { title: 'Waiting or undated', items: openTasks.filter(({ dueDate }) => dueDate === null) },
    { title: 'Done', items: doneTasks },
  ]
}
