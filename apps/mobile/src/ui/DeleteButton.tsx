import { type ReactNode, useState } from 'react'
import { Button } from './Button'
import { ConfirmSheet } from './FormSheet'
import { HStack } from './layout'

interface DeleteButtonProps {
  label: string
  message: string
  onDelete: () => Promise<unknown>
}

/** Calls `onDelete` after the user confirms `message`. */
export function DeleteButton({ label, message, onDelete }: DeleteButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <HStack>
      <Button
        variant="plainDanger"
        icon="trash"
        label={label}
        needsConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${label}?`}
          message={message}
          submitLabel={label}
          isDestructive
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </HStack>
  )
}
