import type { ComponentType, ReactNode } from 'react'
import { SessionStore } from '../auth/session-store'
import { ConnectionStore } from '../data/connection-store'
import { Routes } from './Routes'
import { RuntimeContext, type Services } from './services'

/** Returns the root component. The session starts restoring at once, before the first render. */
export function createApp(services: Services): ComponentType {
  const connection = new ConnectionStore(services.backend.firestore)
  const sessionStore = new SessionStore(services.backend, connection)
  connection.start()
  void sessionStore.start()
  const runtime = { ...services, connection, sessionStore }

  return function App(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <Routes />
      </RuntimeContext>
    )
  }
}
