import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '../theme/theme'
import { type ColorName, RADIUS, type Tone, TONES } from '../theme/tokens'
import { type IconName, ICONS } from './icons'
import { Text } from './Text'

export function Icon({
  name,
  color = 'text',
  size = 20,
}: {
  name: IconName
  color?: ColorName
  size?: number
}): ReactNode {
  const Glyph = ICONS[name]
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} strokeWidth={1.8} />
    </View>
  )
}

function Tile({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: useColors()[TONES[tone].background] }]}
    >
      {children}
    </View>
  )
}

export function IconTile({ name, tone = 'neutral' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <Tile tone={tone}>
      <Icon name={name} color={TONES[tone].foreground} size={18} />
    </Tile>
  )
}

export function Avatar({ name, tone = 'info' }: { name: string; tone?: Tone }): ReactNode {
  const initials = name
    .split(' ')
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
  return (
    <Tile tone={tone}>
      <Text variant="pill" weight="700" color={TONES[tone].foreground} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </Tile>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
