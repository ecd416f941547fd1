import {
  type AwaitingReply,
  type Deadline,
  getStreet,
  listAwaitingReplies,
  listDeadlines,
  listOutstandingDocuments,
  type OutstandingDocument,
} from '@keyday/shared'
import { useMemo } from 'react'
import {
  queryActiveClosings,
  queryDueTasks,
  queryRequestedDocuments,
  queryThreadsWithDrafts,
  queryUnreadThreads,
} from '../../data/queries'
import {
  findQueryError,
  useActiveSession,
  useCachedView,
  useQuery,
  type ViewState,
} from '../../shell'
import { useToday } from '../../ui'

export interface TodayData {
  /** Has one entry for each active closing. */
  streetsByClosingId: Record<string, string>
  deadlines: Deadline[]
  documents: OutstandingDocument[]
  replies: AwaitingReply[]
}

/** Runs five queries, however many closings there are. */
export function useTodayView(): ViewState<TodayData> {
  const { user } = useActiveSession()
  const today = useToday()
  const closingsQuery = useQuery(queryActiveClosings(user))
  const tasksQuery = useQuery(queryDueTasks(user, today))
  const documentsQuery = useQuery(queryRequestedDocuments(user))
  const threadsQuery = useQuery(queryThreadsWithDrafts(user))
  const threadReadsQuery = useQuery(queryUnreadThreads(user))

  const liveData = useMemo(() => {
    const closings = closingsQuery.records
    const tasks = tasksQuery.records
    const documents = documentsQuery.records
    if (!closings || !tasks || !documents || !threadsQuery.records || !threadReadsQuery.records)
      return null
    return {
      streetsByClosingId: Object.fromEntries(
        closings.map(({ id, address }) => [id, getStreet(address)]),
      ),
      deadlines: listDeadlines({ closings, tasks, documents }, today),
      documents: listOutstandingDocuments(closings, documents),
      replies: listAwaitingReplies(closings, threadsQuery.records, threadReadsQuery.records),
    }
  }, [
    closingsQuery.records,
    tasksQuery.records,
    documentsQuery.records,
    threadsQuery.records,
    threadReadsQuery.records,
    today,
  ])

  return useCachedView(
    'today',
    liveData,
    findQueryError(closingsQuery, tasksQuery, documentsQuery, threadsQuery, threadReadsQuery),
  )
}
