import { QUICK_ACTION_LABELS } from '@keyday/shared'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { createThemedStyles } from '../../theme/theme'
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens'
import { Text, Touchable } from '../../ui'

export type QuickAction = keyof typeof QUICK_ACTION_LABELS
const QUICK_ACTIONS = Object.keys(QUICK_ACTION_LABELS) as QuickAction[]

interface QuickActionsProps {
  disabled: boolean
  onPress: (action: QuickAction) => void
}

/** The chips are narrower than a `Button`, so that all three fit on a phone. */
export function QuickActions({ disabled, onPress }: QuickActionsProps): ReactNode {
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {QUICK_ACTIONS.map((action) => (
        <Touchable
          key={action}
          disabled={disabled}
          onPress={() => onPress(action)}
          style={styles.target}
        >
          <View style={styles.chip}>
            <Text variant="detail" weight="500" color={disabled ? 'secondary' : 'text'}>
              {QUICK_ACTION_LABELS[action]}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: 7, gap: 5 },
  target: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    outlineOffset: -2,
  },
  chip: { padding: 8, borderRadius: RADIUS.tile, backgroundColor: colors.field },
}))
