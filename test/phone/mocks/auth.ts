// The part of firebase/auth that the app calls. The local part of an email is the user's ID.
export function createAuth(userId) {
  const listeners = new Set()
  const auth = {
    currentUser: userId && { uid: userId },
    listeners,
    setUser(user) {
      auth.currentUser = user
      for (const listener of listeners) listener(user)
    },
    signOut: async () => auth.setUser(null),
  }
  return auth
}

export function onAuthStateChanged(auth, listener) {
  auth.listeners.add(listener)
  listener(auth.currentUser)
  return () => auth.listeners.delete(listener)
}

export async function signInWithEmailAndPassword(auth, email) {
  auth.setUser({ uid: email.split('@')[0] })
}
