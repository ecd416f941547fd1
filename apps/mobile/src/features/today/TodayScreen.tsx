import { formatCount, formatDate, joinDetails } from '@keyday/shared'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { Platform, useWindowDimensions } from 'react-native'
import { AppScreen, useActiveSession, useReload } from '../../shell'
import { useIsWide } from '../../theme/theme'
import {
  Button,
  createOptions,
  EmptyState,
  IconButton,
  Segments,
  useIsOffline,
  useToday,
} from '../../ui'
import { listWindowDays } from './DayStrip'
import { countItems } from './today-sections'
import { TodayBoard } from './TodayBoard'
import { TodayList } from './TodayList'
import { useBoardView } from './use-board-view'
import { useTodayScope } from './use-today-scope'

const SCOPE_OPTIONS = createOptions({ all: 'All', mine: 'Mine' })
const LONG_SUBTITLE_MIN_WIDTH = 375

function EmptyToday({
  isCurrent,
  closingCount,
}: {
  isCurrent: boolean
  closingCount: number
}): ReactElement {
  if (!isCurrent) {
    return (
      <EmptyState
        icon="history"
        tone="neutral"
        title="Nothing was due when this was saved"
        message="Reconnect to see whether that has changed."
      />
    )
  }
  return (
    <EmptyState
      icon="today"
      title="Nothing needs attention."
      message={
        closingCount > 0
          ? 'No deadlines in the next 7 days, no outstanding documents and no drafts to approve.'
          : 'Deadlines, outstanding documents and drafts from all your closings will appear here.'
      }
    >
      {closingCount === 0 && (
        <Button icon="add" label="Add a closing" onPress={() => router.push('/closings/new')} />
      )}
    </EmptyState>
  )
}

export function TodayScreen(): ReactNode {
  const today = useToday()
  const isOffline = useIsOffline()
  const { reload, isReloading } = useReload()
  const [scope, setScope] = useTodayScope()
  const { user } = useActiveSession()
  const params = useLocalSearchParams<{ day?: string }>()
  const view = useBoardView({
    ownUserId: scope === 'mine' ? user.id : undefined,
    day: listWindowDays(today).find((day) => day === params.day),
  })
  const { data } = view
  const closingCount = data?.closings.length ?? 0
  const closingNoun =
    useWindowDimensions().width < LONG_SUBTITLE_MIN_WIDTH ? 'closing' : 'active closing'
  const isEmpty = data !== null && countItems(data.items) === 0 && !data.hasHiddenDeadlines
  const isStale = isOffline || view.error !== null
  // A cached empty result may be outdated, so it counts as loading while the server is reachable.
  const isLoading = isEmpty && view.savedAt !== undefined && !isStale

  return (
    <AppScreen
      title="Today"
      subtitle={joinDetails(
        formatDate(today, today),
        closingCount > 0 && formatCount(closingCount, closingNoun),
      )}
      isFullWidth={useIsWide()}
      view={isLoading ? { ...view, data: null } : view}
      actions={
        <>
          {/* Browsers have no pull-to-refresh control. */}
          {Platform.OS === 'web' && (
            <IconButton icon="refresh" label="Refresh" disabled={isReloading} onPress={reload} />
          )}
          <Segments label="Whose tasks" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
        </>
      }
    >
      {isEmpty && (
        <TodayList
          sections={[]}
          closings={[]}
          header={<EmptyToday isCurrent={!isStale} closingCount={closingCount} />}
        />
      )}
      {data && !isEmpty && <TodayBoard data={data} />}
    </AppScreen>
  )
}
