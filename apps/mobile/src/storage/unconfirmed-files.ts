import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Instant } from '@keyday/shared'

/**
 * Keys of stored files that the server may or may not have attached to a document. The list
 * survives a restart and a sign-out, so that an interrupted upload leaves no orphaned file.
 */
export class UnconfirmedFiles {
  private readonly keyPrefix: string

  constructor(userId: string) {
    this.keyPrefix = `keyday:unconfirmedFile:${userId}:`
  }

  /** Full storage must not fail the upload, so errors are ignored. */
  async addKey(fileKey: string, abandonAt: Instant): Promise<void> {
    await AsyncStorage.setItem(this.keyPrefix + fileKey, String(abandonAt)).catch(() => {})
  }

  removeKey(fileKey: string): Promise<void> {
    return AsyncStorage.removeItem(this.keyPrefix + fileKey)
  }

  async listAbandonedKeys(now: Instant): Promise<string[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix))
    const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : []
    return entries
      .filter(([, abandonAt]) => Number(abandonAt) <= now)
      .map(([key]) => key.slice(this.keyPrefix.length))
  }
}
