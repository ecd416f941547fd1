import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '../theme/theme'
import { RADIUS, TOUCH_TARGET } from '../theme/tokens'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { type DisabledProps, useIsDisabled } from './offline-context'
import { Row, type RowProps } from './Row'
import { Touchable } from './Touchable'

interface CheckProps {
  isChecked: boolean
  onChange: (isChecked: boolean) => unknown
}

function CheckMark({
  isChecked,
  uncheckedIcon,
}: {
  isChecked: boolean
  uncheckedIcon?: IconName
}): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.box, uncheckedIcon && styles.iconBox, isChecked && styles.checked]}>
      {isChecked ? (
        <Icon name="check" color="onAccent" size={16} />
      ) : (
        uncheckedIcon && <Icon name={uncheckedIcon} color="accent" size={16} />
      )}
    </View>
  )
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  uncheckedIcon,
  ...props
}: CheckProps & DisabledProps & { label: string; uncheckedIcon?: IconName }): ReactNode {
  const styles = useStyles()
  const isDisabled = useIsDisabled(props)
  // Shown until `onChange` resolves, because `isChecked` does not change while it comes from the cache.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null)
  const shownValue = pendingValue ?? isChecked

  async function toggleChecked(): Promise<void> {
    setPendingValue(!shownValue)
    await onChange(!shownValue)
    setPendingValue(null)
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={shownValue}
      disabled={isDisabled}
      onPress={toggleChecked}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <CheckMark isChecked={shownValue} uncheckedIcon={uncheckedIcon} />
    </Touchable>
  )
}

/** A row that toggles wherever it is pressed. */
export function CheckRow({
  isChecked,
  onChange,
  ...props
}: CheckProps &
  Pick<RowProps, 'title' | 'detail' | 'trailing' | 'disabled' | 'children'>): ReactNode {
  return (
    <Row
      {...props}
      isChecked={isChecked}
      leading={<CheckMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  )
}

/** Returns a copy of `values` that includes `value` if and only if `isIncluded`. */
export function toggleValue<Value>(
  values: readonly Value[],
  value: Value,
  isIncluded: boolean,
): Value[] {
  const otherValues = values.filter((other) => other !== value)
  return isIncluded ? [...otherValues, value] : otherValues
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.45 },
  box: {
    width: 22,
    height: 22,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconBox: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.tile,
    borderColor: colors.brand,
    backgroundColor: colors.accentTint,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}))
