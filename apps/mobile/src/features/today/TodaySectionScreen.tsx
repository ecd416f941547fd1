import { calendarDateSchema, formatCount, formatDate, joinDetails } from '@keyday/shared'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { AppScreen, useActiveSession } from '../../shell'
import { useToday } from '../../ui'
import { NotFoundScreen } from '../navigation/NotFoundScreen'
import { buildBoardData } from './board-data'
import { SECTION_NAMES, SECTIONS } from './today-sections'
import { TodayList } from './TodayList'
import { useTodayView } from './use-today-view'

export function TodaySectionScreen(): ReactNode {
  const { user } = useActiveSession()
  const today = useToday()
  const params = useLocalSearchParams<{ section: string; scope?: string; day?: string }>()
  const view = useTodayView()
  const name = SECTION_NAMES.find((sectionName) => sectionName === params.section)
  if (!name) return <NotFoundScreen />
  const { title, emptyText } = SECTIONS[name]
  if (!view.data) return <AppScreen title={title} parentPath="/" view={view} />

  const isDeadlines = name === 'deadlines'
  const isMine = isDeadlines && params.scope === 'mine'
  const day = isDeadlines ? calendarDateSchema.safeParse(params.day).data : undefined
  const { closings } = view.data
  const items = buildBoardData(view.data, { ownUserId: isMine ? user.id : undefined, day }).items[
    name
  ]
  return (
    <AppScreen
      title={title}
      subtitle={joinDetails(
        formatCount(items.length, 'item'),
        day && formatDate(day, today),
        isMine && 'Mine',
      )}
      parentPath="/"
      view={view}
    >
      <TodayList sections={[{ items, emptyText }]} closings={closings} />
    </AppScreen>
  )
}
