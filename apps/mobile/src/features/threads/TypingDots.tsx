import { type ReactNode, useEffect, useState } from 'react'
import { Animated, Easing, Platform } from 'react-native'
import { createThemedStyles } from '../../theme/theme'
import { RADIUS } from '../../theme/tokens'
import { HStack, useReducedMotion } from '../../ui'

const DOT_PEAKS = [0.2, 0.4, 0.6]

export function TypingDots(): ReactNode {
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  const [phase] = useState(() => new Animated.Value(0))
  useEffect(() => {
    if (isMotionReduced) return
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 1100,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      }),
    )
    animation.start()
    return () => animation.stop()
  }, [isMotionReduced, phase])

  return (
    <HStack role="progressbar" aria-label="The assistant is typing" gap={5} style={styles.dots}>
      {DOT_PEAKS.map((peak) => {
        const translateY = phase.interpolate({
          inputRange: [peak - 0.2, peak, peak + 0.2],
          outputRange: [0, -5, 0],
          extrapolate: 'clamp',
        })
        return <Animated.View key={peak} style={[styles.dot, { transform: [{ translateY }] }]} />
      })}
    </HStack>
  )
}

const useStyles = createThemedStyles((colors) => ({
  dots: {
    alignSelf: 'flex-start',
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.capsule, backgroundColor: colors.brand },
}))
