import { getThreadPath, getThreadReadId, type Thread, type ThreadRead } from '@keyday/shared'
import { useIsFocused, usePathname } from 'expo-router'
import { useEffect, useRef } from 'react'
import { markThreadRead } from '../../data/own-records'
import { queryUnreadThreads } from '../../data/queries'
import { useActiveSession, useQuery, useWriter } from '../../shell'
import { useIsForeground, useIsOffline } from '../../ui'

type ThreadReference = Pick<Thread, 'id' | 'closingId'>

function useThreadReads(): ThreadRead[] {
  return useQuery(queryUnreadThreads(useActiveSession().user)).records ?? []
}

function findUnreadCount(threadReads: ThreadRead[], { id, closingId }: ThreadReference): number {
  return (
    threadReads.find(
      (threadRead) => threadRead.threadId === id && threadRead.closingId === closingId,
    )?.unreadCount ?? 0
  )
}

/** Omits the open thread, whose stored count is briefly above 0 after each reply. */
function useUnseenThreadReads(): ThreadRead[] {
  const pathname = usePathname()
  return useThreadReads().filter(
    ({ closingId, threadId }) => pathname !== getThreadPath(closingId, threadId),
  )
}

export function useTotalUnreadCount(): number {
  return useUnseenThreadReads().reduce((total, { unreadCount }) => total + unreadCount, 0)
}

export function useUnreadCount(thread: ThreadReference): number {
  return findUnreadCount(useUnseenThreadReads(), thread)
}

/** Sets `lastReadAt` when the thread becomes visible, and after each reply while it stays visible. */
export function useMarkThreadRead(
  { id, closingId }: ThreadReference,
  hasLoadedReplies: boolean,
): void {
  const writer = useWriter()
  const unreadCount = findUnreadCount(useThreadReads(), { id, closingId })
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isReading = !useIsOffline() && isFocused && isForeground && hasLoadedReplies
  const wasReadingRef = useRef(false)

  useEffect(() => {
    const shouldMark = isReading && (unreadCount > 0 || !wasReadingRef.current)
    wasReadingRef.current = isReading
    // The write is refused if no reply has arrived since this user joined, which needs no handling.
    if (shouldMark)
      markThreadRead(writer, { closingId, id: getThreadReadId(id, writer.user.id) }).catch(() => {})
  }, [closingId, id, isReading, unreadCount, writer])
}
