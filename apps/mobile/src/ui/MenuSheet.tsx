import type { ReactNode } from 'react'
import { Card } from './Card'
import { IconTile } from './Icon'
import type { IconName } from './icons'
import { type DisabledProps, useIsDisabled } from './offline-context'
import { Row } from './Row'
import { Sheet, type SheetProps } from './Sheet'
import type { PressHandler } from './Touchable'

interface MenuItemProps extends DisabledProps {
  icon: IconName
  label: string
  detail?: string | null
  isDestructive?: boolean
  onPress: PressHandler
}

export function MenuItem({
  icon,
  label,
  detail,
  isDestructive,
  onPress,
  ...props
}: MenuItemProps): ReactNode {
  const isDisabled = useIsDisabled(props)
  return (
    <Row
      title={label}
      titleColor={isDestructive ? 'late' : 'text'}
      detail={detail}
      leading={<IconTile name={icon} tone={isDestructive && !isDisabled ? 'late' : 'neutral'} />}
      disabled={isDisabled}
      onPress={onPress}
    />
  )
}

export function MenuSheet({ children, ...props }: SheetProps): ReactNode {
  return (
    <Sheet {...props}>
      <Card>{children}</Card>
    </Sheet>
  )
}
