import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles } from '../theme/theme'
import { FLOATING_SHADOW, GUTTER, RADIUS, TOUCH_TARGET } from '../theme/tokens'
import type { NoticeAction } from './Notice'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Toast {
  message: string
  detail?: string
  action?: NoticeAction
  /** A new toast replaces the previous one of the same kind. */
  kind?: 'notification'
}

const TOAST_DURATION_MS = 6000
const TAB_BAR_CLEARANCE = 88

const SetToastsContext = createContext<Dispatch<SetStateAction<Toast[]>>>(() => {})

export function useShowToast(): (toast: Toast) => void {
  const setToasts = use(SetToastsContext)
  return useCallback(
    (toast) =>
      setToasts((current) => [...current.filter(({ kind }) => kind !== toast.kind), toast]),
    [setToasts],
  )
}

export function useDismissToasts(): () => void {
  const setToasts = use(SetToastsContext)
  return useCallback(() => setToasts([]), [setToasts])
}

function ToastView({
  toast,
  onDismiss,
}: {
  toast: Toast
  onDismiss: (toast: Toast) => void
}): ReactNode {
  const styles = useStyles()
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(() => onDismiss(toast), TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast, onDismiss])

  function runAction(): void {
    onDismiss(toast)
    toast.action?.onPress()
  }

  return (
    <View role="status" style={styles.toast}>
      <View style={styles.text}>
        <Text variant="detail" weight="500" color="page" numberOfLines={2}>
          {toast.message}
        </Text>
        {toast.detail ? (
          <Text variant="detail" color="page" numberOfLines={2}>
            {toast.detail}
          </Text>
        ) : null}
      </View>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="section" color="page">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const [toasts, setToasts] = useState<Toast[]>([])
  const dismissToast = useCallback(
    (toast: Toast) => setToasts((current) => current.filter((other) => other !== toast)),
    [],
  )
  return (
    <SetToastsContext value={setToasts}>
      {children}
      <View style={[styles.container, { bottom: bottom + TAB_BAR_CLEARANCE }]}>
        {toasts.map((toast) => (
          <ToastView key={toast.kind ?? 'action'} toast={toast} onDismiss={dismissToast} />
        ))}
      </View>
    </SetToastsContext>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, paddingHorizontal: 14, paddingVertical: 8, pointerEvents: 'none' },
  action: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, justifyContent: 'center' },
}))
