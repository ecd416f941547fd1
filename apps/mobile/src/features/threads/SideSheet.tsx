import { type Side, SIDES } from '@keyday/shared'
import type { ReactNode } from 'react'
import { useCallServer } from '../../shell'
import { Card, ErrorNotice, MenuItem, Sheet, useAsyncAction } from '../../ui'

export function SideSheet({
  closingId,
  onSaved,
  onClose,
}: {
  closingId: string
  onSaved: () => unknown
  onClose: () => void
}): ReactNode {
  const callServer = useCallServer()
  const saving = useAsyncAction()

  async function saveSide(side: Side): Promise<void> {
    await callServer('updateClosing', { closingId, changes: { side } })
    onClose()
    onSaved()
  }

  return (
    <Sheet
      title="Who is your client?"
      subtitle="Client updates go only to your own side."
      onClose={onClose}
    >
      <ErrorNotice message={saving.error} />
      <Card>
        {SIDES.map((side) => (
          <MenuItem
            key={side}
            icon="person"
            label={`The ${side}`}
            needsConnection
            onPress={() => saving.run(() => saveSide(side))}
          />
        ))}
      </Card>
    </Sheet>
  )
}
