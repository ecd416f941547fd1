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
import { buildTodayData, type TodayData } from './today-data'

/** Runs five queries, however many closings there are. */
export function useTodayView(): ViewState<TodayData> {
  const { user } = useActiveSession()
  const today = useToday()
  const closingsQuery = useQuery(queryActiveClosings(user))
  const tasksQuery = useQuery(queryDueTasks(user, today))
  const documentsQuery = useQuery(queryRequestedDocuments(user))
  const threadsQuery = useQuery(queryThreadsWithDrafts(user))
  const threadReadsQuery = useQuery(queryUnreadThreads(user))

  const closings = closingsQuery.records
  const tasks = tasksQuery.records
  const documents = documentsQuery.records
  const threads = threadsQuery.records
  const threadReads = threadReadsQuery.records
  const liveData = useMemo(() => {
    if (!closings || !tasks || !documents || !threads || !threadReads) return null
    return buildTodayData({ closings, tasks, documents, threads, threadReads }, today)
  }, [closings, tasks, documents, threads, threadReads, today])

  const error = findQueryError(
    closingsQuery,
    tasksQuery,
    documentsQuery,
    threadsQuery,
    threadReadsQuery,
  )
  // Every active user has a Today, so a denied query is a failure to retry, never "not found".
  return useCachedView('today', liveData, error && 'failed')
}
