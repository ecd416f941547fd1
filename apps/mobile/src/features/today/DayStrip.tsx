import {
  addCalendarDays,
  type CalendarDate,
  formatCount,
  formatLongDate,
  formatWeekday,
  TODAY_WINDOW_DAYS,
} from '@keyday/shared'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '../../theme/theme'
import { RADIUS } from '../../theme/tokens'
import { HStack, Text, Touchable, useToday } from '../../ui'

const MAX_DOTS = 3
const MAX_FONT_SCALE = 1.3

export function listWindowDays(today: CalendarDate): CalendarDate[] {
  return Array.from({ length: TODAY_WINDOW_DAYS + 1 }, (_, index) => addCalendarDays(today, index))
}

function DayLoad({ count }: { count: number }): ReactNode {
  const styles = useStyles()
  return (
    <HStack gap={2} style={styles.load}>
      {Array.from({ length: count > MAX_DOTS ? 1 : count }, (_, index) => (
        <View key={index} style={styles.dot} />
      ))}
      {count > MAX_DOTS && (
        <Text variant="pill" weight="600" color="accent" allowFontScaling={false}>
          {count}
        </Text>
      )}
    </HStack>
  )
}

interface DayStripProps {
  countsByDay: Record<CalendarDate, number>
  selectedDay: CalendarDate | undefined
  onSelect: (day: CalendarDate | undefined) => void
}

export function DayStrip({ countsByDay, selectedDay, onSelect }: DayStripProps): ReactNode {
  const styles = useStyles()
  const today = useToday()
  return (
    <HStack role="group" aria-label="Narrow deadlines to one day" gap={0} style={styles.strip}>
      {listWindowDays(today).map((day) => {
        const count = countsByDay[day] ?? 0
        const isSelected = day === selectedDay
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${formatLongDate(day, today)}, ${formatCount(count, 'deadline')}`}
            onPress={() => onSelect(isSelected ? undefined : day)}
            style={[
              styles.day,
              day === (selectedDay ?? today) && styles.tinted,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="pill" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatWeekday(day)}
            </Text>
            <Text variant="row" weight="700" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {Number(day.slice(-2))}
            </Text>
            <DayLoad count={count} />
          </Touchable>
        )
      })}
    </HStack>
  )
}

const useStyles = createThemedStyles((colors) => ({
  strip: { maxWidth: 560 },
  day: {
    flex: 1,
    paddingVertical: 3,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  tinted: { backgroundColor: colors.accentTint },
  selected: { borderColor: colors.accent },
  load: { height: 16 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.capsule, backgroundColor: colors.brand },
}))
