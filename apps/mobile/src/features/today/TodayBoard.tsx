import { formatDate } from '@keyday/shared'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GUTTER, WIDE_MIN_WIDTH } from '../../theme/tokens'
import { Button, type CardListSection, layoutStyles, useToday } from '../../ui'
import type { BoardData } from './board-data'
import { DayStrip } from './DayStrip'
import { SectionTotals } from './SectionTotals'
import type { SectionItems, TodayItem } from './today-data'
import {
  collapseSections,
  countItems,
  SECTION_NAMES,
  type SectionName,
  SECTIONS,
  selectColumnDeadlines,
} from './today-sections'
import { TodayList } from './TodayList'
import type { TodayScope } from './use-today-scope'

const THREE_COLUMN_MIN_WIDTH = 1240
/** Header, day strip, three section headers and the tab bar. */
const FIXED_HEIGHT = 320
const AVERAGE_ROW_HEIGHT = 72
/** A column has no tab bar below it and only one section header. */
const COLUMN_EXTRA_ROWS = 3

/** Returns how many rows fit on the first screen. */
function useRowBudget(): number {
  const { height, fontScale } = useWindowDimensions()
  const { top, bottom } = useSafeAreaInsets()
  return Math.max(
    SECTION_NAMES.length,
    Math.floor((height - top - bottom - FIXED_HEIGHT) / (AVERAGE_ROW_HEIGHT * fontScale)),
  )
}

export function TodayBoard({ data }: { data: BoardData }): ReactNode {
  const today = useToday()
  const { width } = useWindowDimensions()
  const rowBudget = useRowBudget()
  const { items, counts, day } = data
  const scope: TodayScope = data.ownUserId ? 'mine' : 'all'
  const dayStrip = (
    <DayStrip
      countsByDay={data.deadlineCountsByDay}
      selectedDay={day}
      onSelect={(selectedDay) => router.setParams({ day: selectedDay })}
    />
  )

  function openSection(section: SectionName): void {
    router.push({ pathname: '/today/[section]', params: { section, scope, day } })
  }

  function buildSection(name: SectionName, shownItems: SectionItems): CardListSection<TodayItem> {
    const { title, emptyText } = SECTIONS[name]
    const count = counts[name]
    return {
      title: name === 'deadlines' && day ? `${formatDate(day, today)} deadlines` : title,
      emptyText,
      count,
      items: shownItems[name],
      action: shownItems[name].length < count && (
        <Button
          variant="plain"
          label="Show all"
          accessibilityLabel={`Show all: ${title}`}
          onPress={() => openSection(name)}
        />
      ),
    }
  }

  if (width < WIDE_MIN_WIDTH) {
    const shownItems = collapseSections(items, rowBudget, today)
    // With one excess row, the last section's header is still on the first screen.
    const isOverBudget = countItems(shownItems) > rowBudget + 1
    return (
      <TodayList
        sections={SECTION_NAMES.map((name) => buildSection(name, shownItems))}
        closings={data.closings}
        header={
          <View>
            {dayStrip}
            {isOverBudget && <SectionTotals counts={counts} onSelect={openSection} />}
          </View>
        }
      />
    )
  }

  const columnItems = {
    ...items,
    deadlines: selectColumnDeadlines(items.deadlines, rowBudget + COLUMN_EXTRA_ROWS, today),
  }
  const sharedColumnItems = collapseSections({ ...items, deadlines: [] }, rowBudget + 1, today)
  const columns =
    width < THREE_COLUMN_MIN_WIDTH
      ? [
          [buildSection('deadlines', columnItems)],
          [
            buildSection('documents', sharedColumnItems),
            buildSection('replies', sharedColumnItems),
          ],
        ]
      : SECTION_NAMES.map((name) => [buildSection(name, columnItems)])
  return (
    <>
      <View style={[layoutStyles.content, layoutStyles.fullWidth]}>{dayStrip}</View>
      <View style={styles.columns}>
        {columns.map((sections, index) => (
          <View key={index} style={[styles.column, index === 2 && styles.narrowColumn]}>
            <TodayList sections={sections} closings={data.closings} />
          </View>
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', paddingHorizontal: GUTTER / 2 },
  column: { flex: 4, marginHorizontal: -GUTTER / 2 },
  narrowColumn: { flex: 3.3 },
})
