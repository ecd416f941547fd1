import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '../theme/theme'
import { RADIUS, TOUCH_TARGET } from '../theme/tokens'
import { toggleValue } from './Checkbox'
import { Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { layoutStyles } from './layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Option<Value> {
  value: Value
  label: string
}

export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }))
}

interface ChipProps {
  role: 'radio' | 'checkbox'
  label: string
  isSelected: boolean
  disabled?: boolean
  onPress: () => void
}

function Chip({ role, label, isSelected, disabled, onPress }: ChipProps): ReactNode {
  const styles = useStyles()
  const unselectedColor = disabled ? 'secondary' : 'text'
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {role === 'checkbox' && (
          <Icon
            name={isSelected ? 'check' : 'add'}
            color={isSelected ? 'accent' : 'secondary'}
            size={15}
          />
        )}
        <Text
          variant="detail"
          weight="500"
          color={isSelected ? 'accent' : unselectedColor}
          numberOfLines={1}
          style={layoutStyles.shrink}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

export interface ChoiceFieldProps<Value, Selection = Value> extends FieldProps {
  options: Option<Value>[]
  value: Selection
  onChange: (value: Selection) => void
  disabled?: boolean
}

export function ChoiceField<Value extends string | null>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={useStyles().group}>
        {options.map((option) => (
          <Chip
            key={option.value ?? ''}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  )
}

export function MultiChoiceField({
  options,
  value,
  onChange,
  disabled,
  ...field
}: ChoiceFieldProps<string, string[]>): ReactNode {
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={useStyles().group}>
        {options.map((option) => {
          const isSelected = value.includes(option.value)
          return (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              isSelected={isSelected}
              disabled={disabled}
              onPress={() => onChange(toggleValue(value, option.value, !isSelected))}
            />
          )
        })}
      </View>
    </Field>
  )
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.capsule,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}))
