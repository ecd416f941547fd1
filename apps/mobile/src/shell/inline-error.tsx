import { getErrorMessage } from '@keyday/shared'
import { createContext, type ReactNode, use, useCallback, useState } from 'react'

// App-wide, so that a failure is still shown if the user has moved to another screen.
const MessageContext = createContext<string | null>(null)
const SetMessageContext = createContext<(message: string | null) => void>(() => {})

export function InlineErrorProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<string | null>(null)
  return (
    <SetMessageContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </SetMessageContext>
  )
}

export function useInlineError(): { message: string | null; dismiss: () => void } {
  const setMessage = use(SetMessageContext)
  return {
    message: use(MessageContext),
    dismiss: useCallback(() => setMessage(null), [setMessage]),
  }
}

/** Returns a runner for actions that have no form. A failure appears at the top of the screen. */
export function useInlineAction(): (action: () => Promise<unknown>) => void {
  const setMessage = use(SetMessageContext)
  return (action) => {
    setMessage(null)
    action().catch((error: unknown) => setMessage(getErrorMessage(error)))
  }
}

export function useShowInlineError(): (message: string) => void {
  return use(SetMessageContext)
}
