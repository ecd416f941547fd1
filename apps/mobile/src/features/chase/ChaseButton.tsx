import { type ClosingDocument, formatCooldown, getChaseCooldownMs } from '@keyday/shared'
import type { ReactNode } from 'react'
import { Button, useNow } from '../../ui'

interface ChaseButtonProps {
  document: Pick<ClosingDocument, 'name' | 'lastChasedAt' | 'pendingDraftId'>
  isLarge?: boolean
  onPress: () => void
}

export function ChaseButton({ document, isLarge, onPress }: ChaseButtonProps): ReactNode {
  const cooldownMs = getChaseCooldownMs(document, useNow())
  const label = cooldownMs > 0 ? `Chase in ${formatCooldown(cooldownMs)}` : 'Chase'
  return (
    <Button
      variant={isLarge ? 'outline' : 'tinted'}
      grow={isLarge}
      icon={document.pendingDraftId ? 'edit' : undefined}
      label={label}
      accessibilityLabel={`${label}: ${document.name}`}
      disabled={cooldownMs > 0}
      needsConnection
      onPress={onPress}
    />
  )
}
