import { useIsFocused } from 'expo-router'
import { type ReactNode, useLayoutEffect } from 'react'
import { Keyboard, Modal, Platform } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

interface OverlayProps {
  label: string
  onRequestClose: () => void
  children: ReactNode
}

export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const isScreenFocused = useIsFocused()
  useLayoutEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that opened before it mounted. An `autoFocus` input
    // among `children` is not affected, because it reports its focus later.
    if (Platform.OS !== 'web') Keyboard.dismiss()
  }, [])

  // On a phone, a link from another app can open a screen while this overlay is mounted.
  if (Platform.OS !== 'web' && !isScreenFocused) return null
  // iOS cannot present a modal or the camera while another modal is being dismissed.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  )
}
