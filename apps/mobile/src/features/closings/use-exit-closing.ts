import { getErrorMessage } from '@keyday/shared'
import { openTab, useShowInlineError } from '../../shell'
import { useDismissToasts, useShowToast } from '../../ui'

interface ExitAction {
  run: () => Promise<unknown>
  pendingMessage: string
  successMessage: string
  failureMessage: string
}

/**
 * Returns a runner for actions that end the user's access to the open closing. It navigates first,
 * because the closing's listeners are denied before the server responds.
 */
export function useExitClosing(): (action: ExitAction) => Promise<void> {
  const showToast = useShowToast()
  const dismissToasts = useDismissToasts()
  const showInlineError = useShowInlineError()
  return async ({ run, pendingMessage, successMessage, failureMessage }) => {
    openTab('/closings')
    showToast({ message: pendingMessage })
    try {
      await run()
      showToast({ message: successMessage })
    } catch (error) {
      dismissToasts()
      showInlineError(`${failureMessage} ${getErrorMessage(error)}`)
    }
  }
}
