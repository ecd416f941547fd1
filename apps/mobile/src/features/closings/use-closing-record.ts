import { type ClosingContents, idSchema, type Thread } from '@keyday/shared'
import { useEffect, useMemo } from 'react'
import { queryChildren, queryClosing } from '../../data/queries'
import {
  findQueryError,
  useActiveSession,
  useCachedView,
  useQuery,
  type ViewState,
} from '../../shell'
import { getClosingViewName } from '../../storage/view-cache'

export interface ClosingRecord extends ClosingContents {
  threads: Thread[]
}

export interface SegmentProps {
  record: ClosingRecord
  /** ID of the item to scroll to and highlight. */
  focusedId?: string
}

export interface RecordSheetProps {
  record: ClosingRecord
  onClose: () => void
}

export const NOT_FOUND_VIEW: ViewState<never> = { data: null, error: 'denied' }

export function useClosingRecord(closingId: string): ViewState<ClosingRecord> {
  const { cache } = useActiveSession()
  const isValidId = idSchema.safeParse(closingId).success
  const closings = useQuery(isValidId ? queryClosing(closingId) : null)
  const parties = useQuery(isValidId ? queryChildren(closingId, 'parties') : null)
  const tasks = useQuery(isValidId ? queryChildren(closingId, 'tasks') : null)
  const documents = useQuery(isValidId ? queryChildren(closingId, 'documents') : null)
  const threads = useQuery(isValidId ? queryChildren(closingId, 'threads') : null)

  const liveRecord = useMemo(() => {
    const closing = closings.records?.[0]
    if (!closing || !parties.records || !tasks.records || !documents.records || !threads.records)
      return null
    return {
      closing,
      parties: parties.records,
      tasks: tasks.records,
      documents: documents.records,
      threads: threads.records,
    }
  }, [closings.records, parties.records, tasks.records, documents.records, threads.records])

  const isMissing = !isValidId || closings.records?.length === 0
  const error = isMissing ? 'denied' : findQueryError(closings, parties, tasks, documents, threads)
  useEffect(() => {
    if (error === 'denied') void cache.removeClosing(closingId)
  }, [cache, closingId, error])
  return useCachedView(getClosingViewName(closingId), liveRecord, error)
}

/** Narrows `view` to one child. A child that is missing from a cached record may still exist. */
export function selectChildView<Child>(
  view: ViewState<ClosingRecord>,
  findChild: (record: ClosingRecord) => Child | undefined,
): ViewState<{ record: ClosingRecord; child: Child }> {
  const record = view.data
  const child = record && findChild(record)
  if (record && child) return { ...view, data: { record, child } }
  return record && view.savedAt === undefined ? NOT_FOUND_VIEW : { ...view, data: null }
}
