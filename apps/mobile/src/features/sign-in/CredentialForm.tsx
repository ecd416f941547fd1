// Native password managers rely on each input's `autoComplete`, so no wrapper is needed.
export { Fragment as CredentialForm } from 'react'
