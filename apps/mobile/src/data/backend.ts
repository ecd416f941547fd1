import { type FirebaseOptions, initializeApp } from 'firebase/app'
import { type Auth, initializeAuth } from 'firebase/auth'
import { type Firestore, getFirestore } from 'firebase/firestore'
import { type Functions, getFunctions } from 'firebase/functions'
import { SESSION_PERSISTENCE } from '../auth/persistence'

export interface Backend {
  auth: Auth
  firestore: Firestore
  functions: Functions
}

export function createBackend(options: FirebaseOptions): Backend {
  const app = initializeApp(options)
  return {
    auth: initializeAuth(app, { persistence: SESSION_PERSISTENCE }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  }
}
