import type { Backend } from '@keyday/mobile/src/data/backend'
import type { PushService, ReceivedNotification } from '@keyday/mobile/src/services/push-service'
import { decodeRecord, type Instant, type UserNotification } from '@keyday/shared'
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
const CURSOR_STORAGE_KEY = 'keyday-dev:lastDeliveredAt'

async function loadDeviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? `local-${nanoid()}`
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token)
  return token
}

/** Returns the creation time of the last delivered notification, or else the registration time. */
async function loadCursor(): Promise<Instant> {
  const cursor = (await AsyncStorage.getItem(CURSOR_STORAGE_KEY)) ?? String(Date.now())
  await AsyncStorage.setItem(CURSOR_STORAGE_KEY, cursor)
  return Number(cursor)
}

/**
 * Records a token in Firestore and delivers notifications inside the app. Those created while the
 * app was closed are delivered at the next launch.
 */
export function createLocalPushService({ auth, firestore }: Backend): PushService {
  const listeners = new Set<(notification: ReceivedNotification) => void>()
  let stopListening = (): void => {}

  function stopDelivery(): void {
    stopListening()
    void AsyncStorage.removeItem(CURSOR_STORAGE_KEY)
  }
  auth.onAuthStateChanged((user) => user ?? stopDelivery())

  function startDelivery(userId: string, initialCursor: Instant): void {
    const latest = query(
      collection(firestore, 'users', userId, 'notifications'),
      orderBy('createdAt', 'desc'),
      limit(20),
    )
    let cursor = initialCursor
    stopListening()
    stopListening = onSnapshot(latest, {
      next(snapshot) {
        const undelivered = snapshot.docs
          .map((document) => decodeRecord<UserNotification>(document))
          .filter(({ createdAt }) => createdAt > cursor)
        for (const notification of undelivered.reverse()) {
          cursor = notification.createdAt
          for (const listener of listeners) listener({ ...notification, wasOpened: false })
        }
        AsyncStorage.setItem(CURSOR_STORAGE_KEY, String(cursor)).catch(() => {})
      },
      // The rules end the listener when the account is deactivated.
      error() {},
    })
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    await auth.authStateReady()
    const userId = auth.currentUser?.uid
    if (!userId) return
    if (isEnabled) startDelivery(userId, await loadCursor())
    else stopDelivery()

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
