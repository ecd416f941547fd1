import type { Firestore } from 'firebase/firestore'
import { INITIAL_QUERY_STATE, LiveQuery, type QueryState } from './live-query'
import type { RecordPatch } from './patches'
import type { QuerySpec } from './query-spec'

export function getQueryKey(spec: QuerySpec<unknown>): string {
  return JSON.stringify(spec)
}

/** Shares one listener among all subscribers to the same query. */
export class QueryStore {
  private readonly liveQueries = new Map<string, LiveQuery>()
  private readonly lastWritesByPath = new Map<string, Promise<unknown>>()

  constructor(private readonly firestore: Firestore) {}

  getState<Result>(queryKey: string): QueryState<Result> {
    return (this.liveQueries.get(queryKey)?.getState() ?? INITIAL_QUERY_STATE) as QueryState<Result>
  }

  subscribe(queryKey: string, listener: () => void): () => void {
    const liveQuery = this.liveQueries.get(queryKey) ?? this.startQuery(queryKey)
    const unsubscribe = liveQuery.subscribe(listener)
    liveQuery.subscriberCount += 1
    return () => {
      unsubscribe()
      // Deferred, so that the listener survives when one screen replaces another that shares it.
      setTimeout(() => {
        liveQuery.subscriberCount -= 1
        if (liveQuery.subscriberCount > 0) return
        liveQuery.stop()
        this.liveQueries.delete(queryKey)
      })
    }
  }

  /** Resubscribes every listener. Resolves once each has a server result or an error. */
  async restartAll(): Promise<void> {
    for (const liveQuery of this.liveQueries.values()) liveQuery.start()
    await this.waitForResults()
  }

  /** Shows `patch` while `write` runs, and reverts it on failure. Writes to one record run in order. */
  async runOptimistically<Result>(
    patch: RecordPatch,
    write: () => Promise<Result>,
  ): Promise<Result> {
    const settleCallbacks = [...this.liveQueries.values()].map((liveQuery) =>
      liveQuery.applyPatch(patch),
    )
    const result = this.lastWritesByPath.get(patch.path)?.then(write, write) ?? write()
    this.lastWritesByPath.set(patch.path, result)

    const wasAccepted = await result.then(
      () => true,
      () => false,
    )
    // A screen that still shows cached data cannot reflect the write until its queries have loaded.
    if (wasAccepted) await this.waitForResults()
    for (const settlePatch of settleCallbacks) settlePatch(wasAccepted)
    if (this.lastWritesByPath.get(patch.path) === result) this.lastWritesByPath.delete(patch.path)
    return result
  }

  private async waitForResults(): Promise<void> {
    await Promise.all([...this.liveQueries.values()].map(({ firstResult }) => firstResult))
  }

  private startQuery(queryKey: string): LiveQuery {
    const liveQuery = new LiveQuery(this.firestore, JSON.parse(queryKey) as QuerySpec<unknown>)
    this.liveQueries.set(queryKey, liveQuery)
    liveQuery.start()
    return liveQuery
  }
}
