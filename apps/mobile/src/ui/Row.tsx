import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '../theme/theme'
import { type ColorName, RADIUS } from '../theme/tokens'
import { DetailText, Text } from './Text'
import { type PressHandler, Touchable } from './Touchable'

export interface RowProps {
  title: string
  titleColor?: ColorName
  detail?: ReactNode
  /** `leading` and `trailing` are part of the row's press target. */
  leading?: ReactNode
  trailing?: ReactNode
  /** `leadingControl` and `trailingControl` are press targets of their own. */
  leadingControl?: ReactNode
  trailingControl?: ReactNode
  onPress?: PressHandler
  disabled?: boolean
  /** If defined, the row is announced as a checkbox. */
  isChecked?: boolean
  isHighlighted?: boolean
  children?: ReactNode
}

export function Row(props: RowProps): ReactNode {
  const {
    title,
    titleColor,
    detail,
    leadingControl,
    trailingControl,
    onPress,
    disabled,
    isChecked,
  } = props
  const styles = useStyles()
  const contentStyle = [
    styles.content,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && styles.beforeControl,
  ]
  const content = (
    <>
      {props.leading}
      <View style={styles.wrapper}>
        <View style={styles.text}>
          <Text variant="row" color={disabled ? 'secondary' : titleColor}>
            {title}
          </Text>
          {detail ? <DetailText>{detail}</DetailText> : null}
          {props.children}
        </View>
        {props.trailing}
      </View>
    </>
  )
  return (
    <View testID="row" style={[styles.row, props.isHighlighted && styles.highlighted]}>
      {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          onPress={onPress}
          disabled={disabled}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: colors.accentTint },
  content: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADIUS.card,
    outlineOffset: -2,
  },
  // `trailing` wraps below the text if a narrow screen or a large font leaves too little width.
  wrapper: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 1 },
  afterControl: { paddingLeft: 4 },
  beforeControl: { paddingRight: 4 },
  leadingControl: { paddingLeft: 6 },
  trailingControl: { paddingRight: 10, flexDirection: 'row', alignItems: 'center' },
}))
