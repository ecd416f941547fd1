import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '../theme/theme'
import { RADIUS } from '../theme/tokens'
import { Card, CardBody } from './Card'
import { HStack, layoutStyles, VStack } from './layout'

const LINE_WIDTHS = ['62%', '48%', '70%', '55%'] as const

export function Skeleton(): ReactNode {
  const styles = useStyles()
  return (
    <View role="progressbar" aria-label="Loading">
      <Card>
        {LINE_WIDTHS.map((width) => (
          <CardBody key={width}>
            <HStack gap={10}>
              <View style={styles.tile} />
              <VStack gap={8} style={layoutStyles.fill}>
                <View style={[styles.line, { width }]} />
                <View style={styles.line} />
              </VStack>
            </HStack>
          </CardBody>
        ))}
      </Card>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: 32, height: 32, borderRadius: RADIUS.tile, backgroundColor: colors.divider },
  line: { width: '35%', height: 10, borderRadius: RADIUS.capsule, backgroundColor: colors.divider },
}))
