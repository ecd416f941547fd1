import type { ReactNode } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { useColors } from '../theme/theme'
import { type ColorName, TEXT_VARIANTS, type TextVariant } from '../theme/tokens'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  weight?: '400' | '500' | '600' | '700'
  align?: 'left' | 'center' | 'right'
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS)

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  // Without a default, the web right-aligns text that starts with a right-to-left letter.
  align = 'left',
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors()
  return (
    <NativeText
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: weight },
        style,
      ]}
    />
  )
}

export function DetailText(props: TextProps): ReactNode {
  return <Text variant="detail" color="secondary" {...props} />
}
