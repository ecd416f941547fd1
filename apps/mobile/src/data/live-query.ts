import type { Firestore } from 'firebase/firestore'
import { Store } from '../storage/store'
import { listenToQuery, type QueryRow } from './listen'
import type { RecordPatch } from './patches'
import type { QuerySpec } from './query-spec'

export type QueryError = 'denied' | 'failed'

export interface QueryState<Result> {
  /** `null` until the server has answered. */
  records: Result[] | null
  error: QueryError | null
}

export const INITIAL_QUERY_STATE: QueryState<never> = { records: null, error: null }

/** One Firestore listener, with optimistic patches applied over its results. */
export class LiveQuery extends Store<QueryState<object>> {
  subscriberCount = 0
  stop: () => void = () => {}
  /** Resolves on the current listener's first result or error, or when it stops. */
  firstResult: Promise<void> = Promise.resolve()

  private rows: QueryRow[] | null = null
  private error: QueryError | null = null
  private pendingPatches: RecordPatch[] = []

  constructor(
    private readonly firestore: Firestore,
    private readonly spec: QuerySpec<unknown>,
  ) {
    super(INITIAL_QUERY_STATE)
  }

  /** Starts or restarts the listener. */
  start(): void {
    this.stop()
    this.firstResult = new Promise((resolve) => {
      const publishResult = (rows: QueryRow[] | null, error: QueryError | null): void => {
        this.rows = rows
        this.error = error
        this.publishState()
        resolve()
      }
      const stopListening = listenToQuery(this.firestore, this.spec, {
        onRows: (rows) => publishResult(rows, null),
        onError: ({ code }) =>
          code === 'permission-denied'
            ? publishResult(null, 'denied')
            : publishResult(this.rows, 'failed'),
      })
      this.stop = () => {
        stopListening()
        resolve()
      }
    })
  }

  /** Shows `patch` at once. Returns a function to call with the outcome of the server's write. */
  applyPatch(patch: RecordPatch): (wasAccepted: boolean) => void {
    const row = this.rows?.find(({ path }) => path === patch.path)
    // A query that is still loading may turn out to hold the record.
    if (this.rows && !row) return () => {}
    this.pendingPatches.push(patch)
    this.publishState()

    return (wasAccepted) => {
      // The response can precede the snapshot. Once a snapshot replaces `row`, this has no effect.
      if (wasAccepted && row) row.record = patch.applyTo(row.record)
      this.pendingPatches = this.pendingPatches.filter((other) => other !== patch)
      this.publishState()
    }
  }

  private getPatchedRecord({ path, record }: QueryRow): object {
    let patchedRecord = record
    for (const patch of this.pendingPatches) {
      if (patch.path === path) patchedRecord = patch.applyTo(patchedRecord)
    }
    return patchedRecord
  }

  private publishState(): void {
    this.setState({
      records: this.rows?.map((row) => this.getPatchedRecord(row)) ?? null,
      error: this.error,
    })
  }
}
