import {
  addCalendarDays,
  buildChecklist,
  BUILT_IN_CHECKLISTS,
  type CalendarDate,
  type Closing,
  type ClosingContents,
  countDays,
  getChecklistKey,
  type HistoryEntry,
  isOverdue,
  listKeyDeadlines,
  type Party,
  type PartyRole,
  scheduleChecklistItem,
  splitWords,
} from '@keyday/shared'
import { SAMPLE_WORKSPACE } from './accounts'
import { buildClosing, buildDocument, buildParty, buildTask } from './build-records'
import type { Scenario } from './scenarios'

function getMorningInstant(date: CalendarDate): number {
  return Date.parse(`${date}T09:12:00`)
}

function buildScenarioClosing(scenario: Scenario, today: CalendarDate): Closing {
  const effectiveDate = addCalendarDays(today, -scenario.ageDays)
  const getBusinessDate = (days: number): CalendarDate =>
    countDays({ from: effectiveDate, days, counting: 'rolling', holidays: 'texas' })
  const signingDate = getBusinessDate(35)
  const hasLoan = scenario.checklistId !== 'cash'
  const closing = buildClosing({
    workspaceId: SAMPLE_WORKSPACE.id,
    memberIds: ['jordan', 'priya', 'elena'],
    createdAt: getMorningInstant(effectiveDate),
    address: scenario.address,
    purchasePriceCents: scenario.priceDollars * 100,
    status: scenario.status ?? 'active',
    side: BUILT_IN_CHECKLISTS[scenario.checklistId].side,
    holidays: 'texas',
    effectiveDate,
    optionPeriodEnd: addCalendarDays(effectiveDate, 7),
    appraisalDate: hasLoan ? getBusinessDate(16) : null,
    financingDeadline: hasLoan ? addCalendarDays(effectiveDate, 24) : null,
    walkthroughDate: addCalendarDays(signingDate, -1),
    signingDate,
    fundingDate: signingDate,
    fundingConfirmedBy: scenario.ageDays > 30 ? 'elena' : null,
  })
  return {
    ...closing,
    metDates: listKeyDeadlines(closing)
      .filter(({ date }) => date < today)
      .map(({ name }) => name),
  }
}

function buildScenarioParties(scenario: Scenario, closing: Closing): Party[] {
  const namesByRole: Partial<Record<PartyRole, string[]>> = {
    buyer: scenario.buyers,
    seller: [scenario.seller],
    lender: scenario.checklistId === 'cash' ? [] : ['Marcus Oyelaran'],
    title: ['Elena Vasquez'],
    buyer_agent: [closing.side === 'buyer' ? 'Priya Raman' : 'Colin Ashby'],
    listing_agent: [closing.side === 'seller' ? 'Priya Raman' : 'Renee Dubois'],
    inspector: ['Gus Halloran'],
    hoa: ['Hill Country HOA'],
  }
  return Object.entries(namesByRole)
    .flatMap(([role, names]) => names.map((name) => ({ name, role: role as PartyRole })))
    .map(({ name, role }, index) =>
      buildParty(closing, {
        name,
        role,
        email: `${splitWords(name).join('.')}@mail.example`,
        phone: `(512) 555-01${40 + index}`,
        createdAt: closing.createdAt + index,
      }),
    )
}

/** Returns the closing of `scenario` as of `today`. Its received documents have no file yet. */
export function buildScenario(scenario: Scenario, today: CalendarDate): ClosingContents {
  const closing = buildScenarioClosing(scenario, today)
  const contents: ClosingContents = {
    closing,
    parties: buildScenarioParties(scenario, closing),
    tasks: [],
    documents: [],
  }

  buildChecklist(scenario.checklistId, 'texas').items.forEach((item, index) => {
    const { title, contractDeadline, requestedFromRole } = item
    const fields = {
      ...scheduleChecklistItem(item, closing),
      createdAt: closing.createdAt + index,
      checklistKey: getChecklistKey(item),
    }
    const isComplete = isOverdue(fields.dueDate, today) && !scenario.lateTitles?.includes(title)
    const completedAt = isComplete && fields.dueDate ? getMorningInstant(fields.dueDate) : null
    if (item.kind === 'task') {
      const assigneeId = index % 3 === 0 ? 'priya' : 'jordan'
      contents.tasks.push(
        buildTask(closing, {
          ...fields,
          title,
          contractDeadline,
          assigneeId,
          done: isComplete,
          doneAt: completedAt,
        }),
      )
      return
    }
    const status = isOverdue(fields.dueDate, addCalendarDays(today, -3)) ? 'approved' : 'received'
    contents.documents.push(
      buildDocument(closing, {
        ...fields,
        name: title,
        requestedFromRole,
        ...(isComplete && { status, uploadedBy: 'elena', uploadedAt: completedAt }),
      }),
    )
  })
  return contents
}

/** Returns the history entries of the scenario's completed tasks and uploaded documents. */
export function buildHistory({ tasks, documents }: ClosingContents): HistoryEntry[] {
  const events = [
    ...tasks.map(
      ({ id, title, assigneeId, doneAt }) =>
        ({
          id,
          subject: 'task',
          action: 'completed',
          label: title,
          userId: assigneeId,
          createdAt: doneAt,
        }) as const,
    ),
    ...documents.map(
      ({ id, name, uploadedBy, uploadedAt }) =>
        ({
          id,
          subject: 'document',
          action: 'uploaded',
          label: name,
          userId: uploadedBy,
          createdAt: uploadedAt,
        }) as const,
    ),
  ]
  return events.flatMap(({ userId, createdAt, ...event }) =>
    userId && createdAt
      ? {
          ...event,
          userId,
          createdAt,
          subjectId: event.id,
          changes: [],
          reason: null,
          origin: null,
        }
      : [],
  )
}
