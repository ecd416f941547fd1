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
import { buildTodayData, listDocumentItems, type TodayData } from './today-data'

/** Runs five queries, however many closings there are. */
export function useTodayView(isEnabled = true): ViewState<TodayData> {
  const { user } = useActiveSession()
  const today = useToday()
  const closingsQuery = useQuery(isEnabled ? queryActiveClosings(user) : null)
  const tasksQuery = useQuery(isEnabled ? queryDueTasks(user, today) : null)
  const documentsQuery = useQuery(isEnabled ? queryRequestedDocuments(user) : null)
  const threadsQuery = useQuery(isEnabled ? queryThreadsWithDrafts(user) : null)
  const threadReadsQuery = useQuery(isEnabled ? queryUnreadThreads(user) : null)

  const closings = closingsQuery.records
  const tasks = tasksQuery.records
  const documents = documentsQuery.records
  const threads = threadsQuery.records
  const threadReads = threadReadsQuery.records
  const liveDocuments = useMemo(
    () => closings && documents && listDocumentItems({ closings, documents }),
    [closings, documents],
  )
  const liveData = useMemo(() => {
    if (!closings || !tasks || !documents || !threads || !threadReads || !liveDocuments) return null
    const sources = { closings, tasks, documents, threads, threadReads }
    const { documents: documentItems, ...otherData } = buildTodayData(sources, today, liveDocuments)
    return { documentItems, otherData }
  }, [closings, tasks, documents, threads, threadReads, liveDocuments, today])

  const error = findQueryError(
    closingsQuery,
    tasksQuery,
    documentsQuery,
    threadsQuery,
    threadReadsQuery,
  )
  // Two entries, because AsyncStorage on Android holds about 2 MB in each.
  const documentItems = useCachedView(
    isEnabled ? 'todayDocuments' : null,
    liveData?.documentItems ?? null,
    null,
  ).data
  const { data: otherData, savedAt } = useCachedView(
    isEnabled ? 'today' : null,
    liveData?.otherData ?? null,
    null,
  )
  const data = useMemo(
    () => otherData && documentItems && { ...otherData, documents: documentItems },
    [otherData, documentItems],
  )
  // Every active user has a Today, so a denied query is a failure to retry, never "not found".
  return { data, savedAt, error: error && 'failed' }
}
