import type { CallableInput, CallableName, CallableOutput } from '@keyday/shared'
import { useCallback, useMemo, useState } from 'react'
import { callFunction } from '../data/call-function'
import type { RecordPatch } from '../data/patches'
import { createId, type Writer } from '../data/writer'
import { preventUnload } from './prevent-unload'
import { useActiveSession, useRuntime } from './services'

/** If `patch` is given, the screen shows it at once and reverts it if the call fails. */
export type CallServer = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  patch?: RecordPatch,
) => Promise<CallableOutput<Name>>

export function useCallServer(): CallServer {
  const { functions } = useRuntime().backend
  const { queries } = useActiveSession()
  return useCallback<CallServer>(
    (name, input, patch) => {
      if (!patch) return callFunction(functions, name, input)
      // The change already looks saved, and unloading the page would abort its request.
      const allowUnload = preventUnload()
      return queries
        .runOptimistically(patch, () => callFunction(functions, name, input))
        .finally(allowUnload)
    },
    [functions, queries],
  )
}

export function useWriter(): Writer {
  const { firestore } = useRuntime().backend
  const { user } = useActiveSession()
  return useMemo(() => ({ firestore, user }), [firestore, user])
}

/** Returns an ID that is stable for the component's lifetime, so a repeated save creates one record. */
export function useNewRecordId(): string {
  const writer = useWriter()
  const [id] = useState(() => createId(writer))
  return id
}
