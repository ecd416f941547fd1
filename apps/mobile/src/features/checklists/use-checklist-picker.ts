import {
  type Checklist,
  checklistSchema,
  hasFields,
  pickChangedFields,
  type SavedChecklist,
} from '@keyday/shared'
import { useMemo, useState } from 'react'
import { querySavedChecklists } from '../../data/queries'
import { useActiveSession, useQuery } from '../../shell'
import { type ChecklistChoice, excludeItems, resolveChecklist } from './checklist-choice'
import type { ItemSelection } from './ChecklistPreview'

export interface ChecklistPicker {
  choice: ChecklistChoice
  changeChoice: (changes: Partial<ChecklistChoice>) => void
  savedChecklists: SavedChecklist[]
  preview: ItemSelection
  /** The chosen checklist without its unticked items. */
  selection: Checklist | null
}

export function useChecklistPicker(
  initialChoice: ChecklistChoice,
  onChoiceChange?: (changes: Partial<ChecklistChoice>) => void,
): ChecklistPicker {
  const { user } = useActiveSession()
  const { records } = useQuery(querySavedChecklists(user))
  // The rules cannot validate list items, so a stored checklist may be malformed.
  const savedChecklists = useMemo(
    () => records?.filter((record) => checklistSchema.safeParse(record).success) ?? [],
    [records],
  )
  const [choice, setChoice] = useState(initialChoice)
  const [excludedIndexes, setExcludedIndexes] = useState<number[]>([])
  const checklist = resolveChecklist(choice, savedChecklists)
  return {
    choice,
    changeChoice(changes) {
      if (!hasFields(pickChangedFields(choice, changes))) return
      setChoice({ ...choice, ...changes })
      setExcludedIndexes([])
      onChoiceChange?.(changes)
    },
    savedChecklists,
    preview: {
      items: checklist?.items ?? [],
      excludedIndexes,
      onExcludedChange: setExcludedIndexes,
    },
    selection: checklist ? excludeItems(checklist, excludedIndexes) : null,
  }
}
