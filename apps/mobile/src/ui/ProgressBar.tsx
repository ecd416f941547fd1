import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '../theme/theme'
import { RADIUS } from '../theme/tokens'

export function ProgressBar({
  label,
  value,
  total,
}: {
  label: string
  value: number
  total: number
}): ReactNode {
  const styles = useStyles()
  const percent = total === 0 ? 0 : Math.round((value / total) * 100)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADIUS.capsule, backgroundColor: colors.field },
  bar: { height: 6, borderRadius: RADIUS.capsule, backgroundColor: colors.brand },
}))
