import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { CONTENT_MAX_WIDTH, GUTTER } from '../theme/tokens'

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  content: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  fullWidth: { maxWidth: '100%' },
})

interface StackProps extends ViewProps {
  gap?: number
}

export function VStack({ gap = 12, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap }, style]} />
}

export function HStack({
  gap = 8,
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactNode {
  return <View {...props} style={[layoutStyles.row, wrap && layoutStyles.wrap, { gap }, style]} />
}
