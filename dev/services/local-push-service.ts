import type { Backend } from '@keyday/mobile/src/data/backend'
import type { PushService, ReceivedNotification } from '@keyday/mobile/src/services/push-service'
import { decodeRecord, type UserNotification } from '@keyday/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  collection,
  deleteDoc,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore'
import { nanoid } from 'nanoid/non-secure'
import { Platform } from 'react-native'

const TOKEN_STORAGE_KEY = 'keyday-dev:pushToken'

async function loadDeviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? `local-${nanoid()}`
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token)
  return token
}

/** Records a token in Firestore and delivers notifications inside the app, while it is open. */
export function createLocalPushService({ auth, firestore }: Backend): PushService {
  const listeners = new Set<(notification: ReceivedNotification) => void>()
  let stopDelivery = (): void => {}
  auth.onAuthStateChanged((user) => user ?? stopDelivery())

  function startDelivery(userId: string): () => void {
    const latest = query(
      collection(firestore, 'users', userId, 'notifications'),
      orderBy('createdAt', 'desc'),
      limit(20),
    )
    let hasInitialSnapshot = false
    return onSnapshot(
      latest,
      { includeMetadataChanges: true },
      {
        next(snapshot) {
          const additions = hasInitialSnapshot
            ? snapshot.docChanges().filter(({ type }) => type === 'added')
            : []
          hasInitialSnapshot ||= !snapshot.metadata.fromCache
          for (const addition of additions) {
            for (const listener of listeners)
              listener({ ...decodeRecord<UserNotification>(addition.doc), wasOpened: false })
          }
        },
        // The rules end the listener when the account is deactivated.
        error() {},
      },
    )
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    await auth.authStateReady()
    const userId = auth.currentUser?.uid
    stopDelivery()
    if (!userId) return
    if (isEnabled) stopDelivery = startDelivery(userId)

    const token = await loadDeviceToken()
    const tokenRef = doc(firestore, 'users', userId, 'pushTokens', token)
    if (isEnabled)
      await setDoc(tokenRef, {
        userId,
        ownerId: userId,
        token,
        platform: Platform.OS,
        createdAt: serverTimestamp(),
      })
    else await deleteDoc(tokenRef)
  }

  return {
    register: () => setEnabled(true),
    setEnabled,
    onReceive(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
