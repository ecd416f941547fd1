/** Replaces the app's `UnconfirmedFiles`, whose AsyncStorage does not run in Node. */
export class InMemoryUnconfirmedFiles {
  abandonTimesByKey = new Map()

  async addKey(fileKey, abandonAt) {
    this.abandonTimesByKey.set(fileKey, abandonAt)
  }

  async removeKey(fileKey) {
    this.abandonTimesByKey.delete(fileKey)
  }

  async listAbandonedKeys(now) {
    return [...this.abandonTimesByKey]
      .filter(([, abandonAt]) => abandonAt <= now)
      .map(([fileKey]) => fileKey)
  }
}
