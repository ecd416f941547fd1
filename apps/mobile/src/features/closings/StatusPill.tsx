import { CLOSING_STATUS_LABELS, type ClosingStatus } from '@keyday/shared'
import type { ReactNode } from 'react'
import type { Tone } from '../../theme/tokens'
import { Pill } from '../../ui'

const STATUS_TONES: Record<ClosingStatus, Tone> = {
  active: 'accent',
  closed: 'info',
  cancelled: 'neutral',
}

export function StatusPill({ status }: { status: ClosingStatus }): ReactNode {
  return <Pill label={CLOSING_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
}
