import { useDismissToasts, useShowToast } from '../ui'
import { useInlineAction } from './inline-error'

interface UndoableAction {
  message: string
  apply: () => Promise<unknown>
  undo: () => Promise<unknown>
}

/** Returns a runner that offers Undo at once, and withdraws the offer if `apply` fails. It never rejects. */
export function useUndoableAction(): (action: UndoableAction) => Promise<void> {
  const runInline = useInlineAction()
  const showToast = useShowToast()
  const dismissToasts = useDismissToasts()
  return ({ message, apply, undo }) => {
    showToast({ message, action: { label: 'Undo', onPress: () => runInline(undo) } })
    const result = apply()
    runInline(() => result)
    return result.then(() => {}, dismissToasts)
  }
}
