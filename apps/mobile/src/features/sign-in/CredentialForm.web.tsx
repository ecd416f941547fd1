import type { ReactNode } from 'react'

/** Browser password managers look for credentials inside a `form` element. */
export function CredentialForm({ children }: { children: ReactNode }): ReactNode {
  return <form onSubmit={(event) => event.preventDefault()}>{children}</form>
}
