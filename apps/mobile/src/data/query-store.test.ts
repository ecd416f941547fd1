import type { Firestore, FirestoreError } from 'firebase/firestore'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { listenToQuery } from './listen'
import { createChildPatch } from './patches'
import { queryChildren } from './queries'
import { getQueryKey, QueryStore } from './query-store'

vi.mock('./listen', () => ({ listenToQuery: vi.fn() }))

const QUERY_KEY = getQueryKey(queryChildren('closing', 'tasks'))
const DONE_PATCH = createChildPatch('tasks', { closingId: 'closing', id: 'task' }, { done: true })
const stopListening = vi.fn()
let store: QueryStore
let unsubscribe: () => void

function getObserver() {
  return vi.mocked(listenToQuery).mock.lastCall![2]
}

function emitTask(record: object) {
  getObserver().onRows([{ path: DONE_PATCH.path, record }])
}

function getTask() {
  return store.getState(QUERY_KEY).records?.[0]
}

beforeEach(() => {
  vi.useFakeTimers()
  vi.clearAllMocks()
  vi.mocked(listenToQuery).mockReturnValue(stopListening)
  store = new QueryStore({} as Firestore)
  unsubscribe = store.subscribe(QUERY_KEY, () => {})
  emitTask({ done: false })
})
afterEach(() => vi.useRealTimers())

describe('listeners', () => {
  test('a screen that replaces another reuses its listener', () => {
    unsubscribe()
    store.subscribe(QUERY_KEY, () => {})
    vi.runAllTimers()
    expect(listenToQuery).toHaveBeenCalledOnce()
    expect(stopListening).not.toHaveBeenCalled()
  })

  test('the listener stops after its last subscriber leaves', () => {
    unsubscribe()
    vi.runAllTimers()
    expect(stopListening).toHaveBeenCalledOnce()
  })

  test.each([
    ['permission-denied', { records: null, error: 'denied' }],
    ['internal', { records: [{ done: false }], error: 'failed' }],
  ])('the error %s gives the state %j', (code, expected) => {
    getObserver().onError({ code } as FirestoreError)
    expect(store.getState(QUERY_KEY)).toEqual(expected)
  })

  test('restartAll recovers a failed listener', async () => {
    getObserver().onError({ code: 'internal' } as FirestoreError)
    const restart = store.restartAll()
    emitTask({ done: true })
    await restart
    expect(listenToQuery).toHaveBeenCalledTimes(2)
    expect(store.getState(QUERY_KEY)).toEqual({ records: [{ done: true }], error: null })
  })
})

describe('runOptimistically', () => {
  test('shows the patch while the write runs', async () => {
    expect(await store.runOptimistically(DONE_PATCH, async () => getTask())).toEqual({ done: true })
  })

  test('shows the patch on a first result that arrives during the write', async () => {
    store = new QueryStore({} as Firestore)
    store.subscribe(QUERY_KEY, () => {})
    const shownTask = await store.runOptimistically(DONE_PATCH, async () => {
      emitTask({ done: false })
      return getTask()
    })
    expect(shownTask).toEqual({ done: true })
  })

  test('reverts the patch if the write fails', async () => {
    const result = store.runOptimistically(DONE_PATCH, () => Promise.reject(new Error('Refused')))
    await expect(result).rejects.toThrow('Refused')
    expect(getTask()).toEqual({ done: false })
  })

  test('keeps an accepted patch until the next snapshot', async () => {
    await store.runOptimistically(DONE_PATCH, async () => {})
    expect(getTask()).toEqual({ done: true })
    emitTask({ done: false })
    expect(getTask()).toEqual({ done: false })
  })

  test('starts a second write to a record only after the first has finished', async () => {
    const secondWrite = vi.fn(async () => {})
    void store.runOptimistically(
      DONE_PATCH,
      () => new Promise((resolve) => setTimeout(resolve, 100)),
    )
    void store.runOptimistically(DONE_PATCH, secondWrite)
    await vi.advanceTimersByTimeAsync(99)
    expect(secondWrite).not.toHaveBeenCalled()
    await vi.advanceTimersByTimeAsync(1)
    expect(secondWrite).toHaveBeenCalledOnce()
  })
})
