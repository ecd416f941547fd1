import {
  buildChecklist,
  BUILT_IN_CHECKLIST_IDS,
  BUILT_IN_CHECKLISTS,
  type BuiltInChecklistId,
  type Checklist,
  type ContractFormId,
  formatCount,
  type SavedChecklist,
  type Side,
} from '@keyday/shared'

export interface ChecklistChoice {
  /** A `BuiltInChecklistId` or the ID of a saved checklist. */
  checklistId: string | null
  contractFormId: ContractFormId
}

export function findBuiltInChecklist(
  checklistId: string | null | undefined,
): { id: BuiltInChecklistId; side: Side } | undefined {
  const id = BUILT_IN_CHECKLIST_IDS.find((builtInId) => builtInId === checklistId)
  return id && { id, side: BUILT_IN_CHECKLISTS[id].side }
}

export function resolveChecklist(
  { checklistId, contractFormId }: ChecklistChoice,
  savedChecklists: SavedChecklist[],
): Checklist | undefined {
  const builtIn = findBuiltInChecklist(checklistId)
  return builtIn
    ? buildChecklist(builtIn.id, contractFormId)
    : savedChecklists.find(({ id }) => id === checklistId)
}

export function excludeItems({ name, items }: Checklist, excludedIndexes: number[]): Checklist {
  return { name, items: items.filter((_, index) => !excludedIndexes.includes(index)) }
}

export function describeChecklist({ items }: Checklist): string {
  const taskCount = items.filter(({ kind }) => kind === 'task').length
  return `${formatCount(taskCount, 'task')} and ${formatCount(items.length - taskCount, 'document request')}`
}
