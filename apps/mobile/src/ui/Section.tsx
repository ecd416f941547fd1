import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TOUCH_TARGET } from '../theme/tokens'
import { Card, CardBody } from './Card'
import { HStack, layoutStyles } from './layout'
import { DetailText, Text } from './Text'

export interface SectionHeaderProps {
  title: string
  count?: number
  action?: ReactNode
}

export function SectionHeader({ title, count, action }: SectionHeaderProps): ReactNode {
  return (
    <HStack style={styles.header}>
      <HStack gap={6} style={layoutStyles.fill}>
        <Text variant="section" role="heading" aria-level={2} style={layoutStyles.shrink}>
          {title}
        </Text>
        {count !== undefined && (
          <Text variant="section" weight="500" color="secondary">
            {count}
          </Text>
        )}
      </HStack>
      {action}
    </HStack>
  )
}

/** A titled card. Shows `emptyText` in place of `children` if `count` is 0. */
export function Section({
  emptyText,
  children,
  ...header
}: SectionHeaderProps & { emptyText?: string; children: ReactNode }): ReactNode {
  return (
    <View role="region" aria-label={header.title}>
      <SectionHeader {...header} />
      <Card>
        {header.count === 0 ? (
          <CardBody>
            <DetailText>{emptyText}</DetailText>
          </CardBody>
        ) : (
          children
        )}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, marginBottom: -4, paddingHorizontal: 2 },
})
