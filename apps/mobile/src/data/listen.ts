import { decodeRecord } from '@keyday/shared'
import {
  doc,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  onSnapshot,
} from 'firebase/firestore'
import { buildQuery, type QuerySpec } from './query-spec'

export interface QueryRow {
  path: string
  record: object
}

export interface QueryObserver {
  onRows: (rows: QueryRow[]) => void
  onError: (error: FirestoreError) => void
}

const LISTEN_OPTIONS = { includeMetadataChanges: true }

function toRow(snapshot: DocumentSnapshot): QueryRow {
  const record = decodeRecord<object>({
    id: snapshot.id,
    data: () => snapshot.data({ serverTimestamps: 'estimate' }),
  })
  return { path: snapshot.ref.path, record }
}

/**
 * Reports results only once the server has answered: offline, Firestore's first snapshot is empty.
 * A row object is replaced only when its document changes.
 */
export function listenToQuery(
  firestore: Firestore,
  spec: QuerySpec<unknown>,
  { onRows, onError }: QueryObserver,
): () => void {
  if (spec.scope === 'document') {
    return onSnapshot(doc(firestore, spec.path), LISTEN_OPTIONS, {
      next(snapshot) {
        if (!snapshot.metadata.fromCache) onRows(snapshot.exists() ? [toRow(snapshot)] : [])
      },
      error: onError,
    })
  }

  const rows: QueryRow[] = []
  let hasServerResult = false
  return onSnapshot(buildQuery(firestore, spec), LISTEN_OPTIONS, {
    next(snapshot) {
      const changes = snapshot.docChanges()
      for (const change of changes) {
        if (change.oldIndex >= 0) rows.splice(change.oldIndex, 1)
        if (change.newIndex >= 0) rows.splice(change.newIndex, 0, toRow(change.doc))
      }
      const shouldReport = hasServerResult ? changes.length > 0 : !snapshot.metadata.fromCache
      if (!shouldReport) return
      hasServerResult = true
      onRows([...rows])
    },
    error: onError,
  })
}
