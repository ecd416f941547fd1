import type { ReactNode } from 'react'
import { Modal, Platform } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

interface OverlayProps {
  label: string
  onRequestClose: () => void
  children: ReactNode
}

export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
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
