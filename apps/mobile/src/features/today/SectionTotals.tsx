import type { ReactNode } from 'react'
import { createThemedStyles } from '../../theme/theme'
import { RADIUS } from '../../theme/tokens'
import { HStack, Text, Touchable } from '../../ui'
import { SECTION_NAMES, type SectionName, SECTIONS } from './today-sections'

/** Keeps all three sections on the first screen when critical deadlines alone would fill it. */
export function SectionTotals({
  counts,
  onSelect,
}: {
  counts: Record<SectionName, number>
  onSelect: (name: SectionName) => void
}): ReactNode {
  const styles = useStyles()
  return (
    <HStack gap={6} style={styles.totals}>
      {SECTION_NAMES.map((name) => (
        <Touchable key={name} onPress={() => onSelect(name)} style={styles.total}>
          <Text variant="row" weight="700">
            {counts[name]}
          </Text>
          <Text variant="pill" color="secondary">
            {SECTIONS[name].title}
          </Text>
        </Touchable>
      ))}
    </HStack>
  )
}

const useStyles = createThemedStyles((colors) => ({
  totals: { alignItems: 'stretch', paddingTop: 8 },
  total: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 76,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.field,
  },
}))
