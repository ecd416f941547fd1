import {
  type ClosingDates,
  type ClosingItems,
  type DateMove,
  hasErrorCode,
  KEY_DATES,
  type KeyDateName,
  listDateOrderWarnings,
  type MovedKeyDate,
  planDateMove,
  suggestRelatedMoves,
} from '@keyday/shared'
import { useMemo, useState } from 'react'
import { useActiveSession, useCallServer } from '../../shell'

interface DateMoveState {
  /** The move without any of `suggestions`. */
  requestedMove: DateMove
  move: DateMove
  suggestions: MovedKeyDate[]
  /** The closing's dates after `move`. */
  nextDates: ClosingDates
  orderWarnings: string[]
  applyMove: (reason: string) => Promise<void>
}

export function useDateMove(
  liveItems: ClosingItems,
  changes: Partial<ClosingDates>,
  acceptedNames: KeyDateName[],
): DateMoveState {
  const { user } = useActiveSession()
  const callServer = useCallServer()
  // The preview is frozen so that it cannot change as the user taps. A conflict makes it live.
  const [frozenItems, setFrozenItems] = useState<ClosingItems | null>(liveItems)
  const items = frozenItems ?? liveItems

  const preview = useMemo(() => {
    const suggestions = suggestRelatedMoves(items.closing, changes, user.role)
    const allChanges = { ...changes }
    for (const { name, to } of suggestions) {
      if (acceptedNames.includes(name)) allChanges[KEY_DATES[name].field] = to
    }
    const move = planDateMove(items, allChanges)
    const nextDates = { ...items.closing, ...move.changes }
    return {
      requestedMove: planDateMove(items, changes),
      move,
      suggestions,
      nextDates,
      orderWarnings: listDateOrderWarnings(nextDates),
    }
  }, [items, changes, acceptedNames, user.role])

  async function applyMove(reason: string): Promise<void> {
    const { move } = preview
    try {
      await callServer('moveDates', {
        closingId: items.closing.id,
        changes: move.changes,
        fingerprint: move.fingerprint,
        reason,
      })
    } catch (error) {
      if (hasErrorCode(error, 'aborted')) setFrozenItems(null)
      throw error
    }
  }

  return { ...preview, applyMove }
}
