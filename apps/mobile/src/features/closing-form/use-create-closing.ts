import {
  type Checklist,
  type ClosingFields,
  getErrorMessage,
  getStatusChangeError,
  KeydayError,
} from '@keyday/shared'
import { createClosing } from '../../data/create-records'
import { useCallServer, useShowInlineError, useWriter } from '../../shell'
import { useToday } from '../../ui'

interface NewClosing {
  fields: ClosingFields
  teammateIds: string[]
  checklist: Checklist | null
}

export function useCreateClosing(closingId: string): (newClosing: NewClosing) => Promise<void> {
  const writer = useWriter()
  const callServer = useCallServer()
  const showInlineError = useShowInlineError()
  const today = useToday()

  return async ({ fields, teammateIds, checklist }) => {
    const statusError = getStatusChangeError(
      writer.user.role,
      { ...fields, status: 'active' },
      fields.status,
      today,
    )
    if (statusError) throw new KeydayError('failed-precondition', statusError)
    await createClosing(writer, closingId, fields)

    // The closing now exists, so later failures are reported on its screen and do not reject.
    const failures: string[] = []
    if (teammateIds.length > 0) {
      await callServer('updateTeam', {
        closingId,
        addUserIds: teammateIds,
        removeUserIds: [],
      }).catch((error: unknown) =>
        failures.push(`Its team was not added: add it under Parties. ${getErrorMessage(error)}`),
      )
    }
    if (checklist && checklist.items.length > 0) {
      await callServer('applyChecklist', { closingId, checklist }).catch((error: unknown) =>
        failures.push(`Its checklist was not added: add it under Tasks. ${getErrorMessage(error)}`),
      )
    }
    if (failures.length > 0) showInlineError(['The closing is saved.', ...failures].join('\n'))
  }
}
