import { Children, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '../theme/theme'
import { GUTTER, RADIUS } from '../theme/tokens'

interface CardCellProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One row of a card. Each cell draws its own borders, so a virtualized list can render a card. */
export function CardCell({ isFirst, isLast, children }: CardCellProps): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  )
}

/** Draws a border around `children` and a divider between them. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const cells = Children.toArray(children).filter(isValidElement)
  return (
    <View>
      {cells.map((cell, index) => (
        <CardCell key={cell.key} isFirst={index === 0} isLast={index === cells.length - 1}>
          {cell}
        </CardCell>
      ))}
    </View>
  )
}

export function CardBody({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().body}>{children}</View>
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopColor: colors.divider,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: {
    borderTopColor: colors.border,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  body: { paddingHorizontal: GUTTER - 2, paddingVertical: 12, gap: 10 },
}))
