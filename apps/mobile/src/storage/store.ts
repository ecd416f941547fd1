import { useSyncExternalStore } from 'react'

/** State that lives outside React. Components read it with `useStoreState`. */
export class Store<State> {
  private readonly listeners = new Set<() => void>()

  constructor(private state: State) {}

  getState = (): State => this.state

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  protected setState(state: State): void {
    this.state = state
    for (const listener of this.listeners) listener()
  }
}

export function useStoreState<State>(store: Store<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState)
}
