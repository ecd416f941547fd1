import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { HStack, layoutStyles, Text, VStack } from '../../ui'

const BULLET_PREFIX = '• '

function Line({ text }: { text: string }): ReactNode {
  if (!text.startsWith(BULLET_PREFIX)) return <Text selectable>{text}</Text>
  return (
    <HStack gap={6} style={styles.listItem}>
      <Text aria-hidden>•</Text>
      <Text selectable style={layoutStyles.fill}>
        {text.slice(BULLET_PREFIX.length)}
      </Text>
    </HStack>
  )
}

/** Renders each blank line of `text` as a small gap, and list items with a hanging indent. */
export function Paragraphs({ text }: { text: string }): ReactNode {
  return (
    <VStack gap={8}>
      {text.split(/\n\s*\n/).map((paragraph, paragraphIndex) => (
        <View key={paragraphIndex}>
          {paragraph.split('\n').map((line, lineIndex) => (
            <Line key={lineIndex} text={line} />
          ))}
        </View>
      ))}
    </VStack>
  )
}

const styles = StyleSheet.create({ listItem: { alignItems: 'flex-start' } })
