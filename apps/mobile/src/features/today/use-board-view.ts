import { useMemo } from 'react'
import { useCachedView, type ViewState } from '../../shell'
import { useHasPainted, useToday } from '../../ui'
import { type BoardData, type BoardFilter, buildBoardData, buildBoardPreview } from './board-data'
import { useTodayView } from './use-today-view'

/** The first frame shows a small cached preview. The full cache and the live queries follow it. */
export function useBoardView({ ownUserId, day }: BoardFilter): ViewState<BoardData> {
  const today = useToday()
  const { data, error, savedAt } = useTodayView(useHasPainted())
  const board = useMemo(
    () => data && buildBoardData(data, { ownUserId, day }),
    [data, ownUserId, day],
  )
  const livePreview = useMemo(
    () => (board && !board.day && savedAt === undefined ? buildBoardPreview(board, today) : null),
    [board, savedAt, today],
  )
  const preview = useCachedView('todayPreview', livePreview, error)
  return board ? { data: board, error, savedAt } : preview
}
