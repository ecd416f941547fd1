import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { createThemedStyles } from '../theme/theme'
import { RADIUS, TOUCH_TARGET } from '../theme/tokens'
import type { Option } from './ChoiceField'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** Below this much window width for each option, labels shrink so that all of them fit. */
const DENSE_THRESHOLD_WIDTH = 76

interface SegmentsProps<Value> {
  label: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles()
  const isDense = useWindowDimensions().width / options.length < DENSE_THRESHOLD_WIDTH
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isDense && styles.dense, isSelected && styles.selected]}
          >
            <Text
              variant={isDense ? 'pill' : 'detail'}
              weight={isDense ? '500' : '600'}
              color={isSelected ? 'text' : 'secondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  // Wraps under a large font, because a scrolling track can hide a segment with no visual cue.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: 56,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    borderWidth: 3,
    borderColor: colors.field,
    outlineOffset: -3,
  },
  dense: { minWidth: TOUCH_TARGET, paddingHorizontal: 1, borderWidth: 2 },
  selected: { backgroundColor: colors.selectedSegment },
}))
