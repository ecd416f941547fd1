import type { CountingMethod } from '../calendar/count-days'
import type { ChecklistItem } from '../records/checklist'
import type { KeyDateName } from '../records/closing'
import type { PartyRole } from '../records/party'

export function defineTask(
  title: string,
  anchorDate: KeyDateName,
  offsetDays: number,
  counting: CountingMethod = 'calendar',
): ChecklistItem {
  return {
    kind: 'task',
    title,
    anchorDate,
    offsetDays,
    counting,
    contractDeadline: false,
    requestedFromRole: null,
  }
}

export function defineDeadline(...taskArguments: Parameters<typeof defineTask>): ChecklistItem {
  return { ...defineTask(...taskArguments), contractDeadline: true }
}

export function defineRequest(
  requestedFromRole: PartyRole,
  ...taskArguments: Parameters<typeof defineTask>
): ChecklistItem {
  return { ...defineTask(...taskArguments), kind: 'document', requestedFromRole }
}
