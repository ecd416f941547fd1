import {
  type Closing,
  getKeyDate,
  getMetDatesAfter,
  KEY_DATES,
  type KeyDateName,
} from '@keyday/shared'
import { createClosingPatch } from '../../data/patches'
import { useCallServer, useUndoableAction } from '../../shell'

/** Returns a function that marks or unmarks a key date at once, with Undo. */
export function useMarkDateMet(): (closing: Closing, keyDate: KeyDateName, isMet: boolean) => void {
  const callServer = useCallServer()
  const runUndoable = useUndoableAction()
  return (closing, keyDate, isMet) => {
    const expectedDate = getKeyDate(closing, keyDate)
    if (expectedDate === null) return
    const setMet = (met: boolean): Promise<void> =>
      callServer(
        'setDateMet',
        { closingId: closing.id, keyDate, expectedDate, met },
        createClosingPatch(closing.id, (current) => ({
          metDates: getMetDatesAfter(current, keyDate, met),
        })),
      )
    void runUndoable({
      message: `${isMet ? 'Met' : 'Not met'}: ${KEY_DATES[keyDate].label}`,
      apply: () => setMet(isMet),
      undo: () => setMet(!isMet),
    })
  }
}
