import { getErrorMessage } from '@keyday/shared'
import { useRef, useState } from 'react'

export interface AsyncAction {
  isPending: boolean
  error: string | null
  /** Runs `operation` and stores its error message. Ignored while an earlier one is pending. */
  run: (operation: () => unknown) => Promise<void>
}

export function useAsyncAction(): AsyncAction {
  const [isPending, setIsPending] = useState(false)
  const [error, setError] = useState<string | null>(null)
  // Two presses can arrive before React renders the new state.
  const isPendingRef = useRef(false)

  async function run(operation: () => unknown): Promise<void> {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setIsPending(true)
    setError(null)
    try {
      await operation()
    } catch (cause) {
      setError(getErrorMessage(cause))
    }
    isPendingRef.current = false
    setIsPending(false)
  }

  return { isPending, error, run }
}
