import type { KeyboardEvent, ReactNode } from 'react'
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

/** The handler reports its own failures, so a returned promise is ignored. */
export type PressHandler = () => unknown

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler
  style?: StyleProp<ViewStyle>
}

export function Touchable({
  style,
  onPress,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  // react-native-web handles Space only on buttons, and leaves Enter on links to the browser.
  function handleKeyDown(event: KeyboardEvent): void {
    const activationKey = role === 'link' ? 'Enter' : ' '
    if (event.key !== activationKey || role === 'button' || props.disabled) return
    event.preventDefault()
    onPress()
  }

  return (
    <Pressable
      {...props}
      {...Platform.select({ web: { onKeyDown: handleKeyDown } })}
      role={role}
      onPress={() => onPress()}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
    />
  )
}

const styles = StyleSheet.create({ hovered: { opacity: 0.96 }, pressed: { opacity: 0.6 } })
