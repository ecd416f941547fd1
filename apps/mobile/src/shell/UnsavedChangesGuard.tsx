import { useNavigation } from 'expo-router'
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation'
import { type ReactNode, useEffect, useState } from 'react'
import { DISCARD_QUESTION, DiscardButtons, Sheet, Text } from '../ui'
import { preventUnload } from './prevent-unload'

/** While `isDirty`, asks before the user navigates away from the screen. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action))
  useEffect(() => (isDirty ? preventUnload() : undefined), [isDirty])

  if (!blockedAction) return null
  const keepEditing = (): void => setBlockedAction(null)
  return (
    <Sheet
      title={DISCARD_QUESTION}
      onClose={keepEditing}
      footer={
        <DiscardButtons onKeep={keepEditing} onDiscard={() => navigation.dispatch(blockedAction)} />
      }
    >
      <Text>What you entered has not been saved.</Text>
    </Sheet>
  )
}
