import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth'
import { secureStorage } from './secure-storage'

// The React Native build of firebase/auth exports this function, but its typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence
}

export const SESSION_PERSISTENCE = getReactNativePersistence(secureStorage)
