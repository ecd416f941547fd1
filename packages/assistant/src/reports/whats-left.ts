import {
  type CalendarDate,
  formatCount,
  formatCountdown,
  formatDate,
  formatList,
  isOverdue,
} from '@keyday/shared'
import { type AssistantContext, createTextReply, type TextReply } from '../context'
import { createItemLinks, listOpenItems, type OpenItem } from './open-items'

const MAX_NAMED_RISKS = 3

function describeNextDeadline(items: OpenItem[], today: CalendarDate): string | null {
  const deadline = items.find((item) => item.isContractual)
  if (!deadline?.dueDate) return null
  const { dueDate } = deadline
  const heading = `${isOverdue(dueDate, today) ? 'Overdue' : 'Next'} deadline: ${deadline.label}, ${formatDate(dueDate, today)} (${formatCountdown(dueDate, today).toLowerCase()}).`

  const risks = items
    .filter((item) => !item.isContractual && item.dueDate !== null && item.dueDate <= dueDate)
    .sort(
      (left, right) =>
        Number(right.anchorDate === deadline.id) - Number(left.anchorDate === deadline.id),
    )
  if (risks.length === 0) return `${heading} No other work is due before it.`
  const labels = risks.slice(0, MAX_NAMED_RISKS).map(({ label }) => `“${label}”`)
  if (risks.length > MAX_NAMED_RISKS) labels.push(`${risks.length - MAX_NAMED_RISKS} more`)
  return `${heading} Due by then and still open: ${formatList(labels)}.`
}

function describeTotals(items: OpenItem[], today: CalendarDate): string {
  const nouns = { keyDate: 'key date', task: 'task', document: 'document' }
  const totals = Object.entries(nouns).flatMap(([kind, noun]) => {
    const count = items.filter((item) => item.kind === kind).length
    return count > 0 ? formatCount(count, noun) : []
  })
  const lateCount = items.filter(({ dueDate }) => isOverdue(dueDate, today)).length
  return `Left to do: ${formatList(totals)}${lateCount > 0 ? ` (${lateCount} late)` : ''}.`
}

export function reportWhatsLeft(context: AssistantContext): TextReply {
  const items = listOpenItems(context)
  if (items.length === 0) {
    return createTextReply('Nothing is left: no open tasks, outstanding documents or unmet dates.')
  }
  const paragraphs = [
    describeNextDeadline(items, context.today),
    describeTotals(items, context.today),
  ]
  return createTextReply(
    paragraphs.filter(Boolean).join('\n\n'),
    createItemLinks(items, context.today),
  )
}
