import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '../theme/theme'
import { RADIUS, TOUCH_TARGET } from '../theme/tokens'
import { VStack } from './layout'
import { DetailText, Text } from './Text'

export interface FieldProps {
  label: string
  isLabelHidden?: boolean
  hint?: string | null
  error?: string
}

export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <VStack gap={4}>
      {!isLabelHidden && (
        <Text variant="detail" weight="600">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <DetailText role="alert" aria-live="polite" color="late">
          {error}
        </DetailText>
      ) : null}
      {hint && !error ? <DetailText>{hint}</DetailText> : null}
    </VStack>
  )
}

interface FieldBoxProps {
  isFocused?: boolean
  isInvalid?: boolean
  isReadOnly?: boolean
  children: ReactNode
}

export function FieldBox({ isFocused, isInvalid, isReadOnly, children }: FieldBoxProps): ReactNode {
  const styles = useStyles()
  return (
    <View
      style={[
        styles.box,
        isReadOnly && styles.readOnly,
        isInvalid && styles.invalid,
        isFocused && styles.focused,
      ]}
    >
      {children}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: TOUCH_TARGET,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  readOnly: { backgroundColor: 'transparent', borderStyle: 'dashed', paddingRight: 12 },
  invalid: { borderColor: colors.late },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}))
