import type { Thread } from '@keyday/shared'
import { useEffect, useState } from 'react'
import { useCallServer } from '../../shell'

/** Returns whether the thread's run is past its deadline, and asks the server to store the timeout. */
export function useRunExpiry(thread: Thread | undefined): boolean {
  const callServer = useCallServer()
  const [expiredDeadline, setExpiredDeadline] = useState<number | null>(null)
  const { id: threadId, closingId, run } = thread ?? {}
  const { id: runId, deadlineAt } = run ?? {}

  useEffect(() => {
    if (!closingId || !threadId || !runId || !deadlineAt) return
    const timer = setTimeout(() => {
      setExpiredDeadline(deadlineAt)
      // If the server is unreachable, the error shows on this device only.
      callServer('expireRun', { closingId, threadId, runId }).catch(() => {})
    }, deadlineAt - Date.now())
    return () => clearTimeout(timer)
  }, [callServer, closingId, threadId, runId, deadlineAt])

  return deadlineAt === expiredDeadline
}
