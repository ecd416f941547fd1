/** Makes the browser ask before it unloads the page, until the returned function is called. */
export function preventUnload(): () => void {
  const handleBeforeUnload = (event: BeforeUnloadEvent): void => event.preventDefault()
  window.addEventListener('beforeunload', handleBeforeUnload)
  return () => window.removeEventListener('beforeunload', handleBeforeUnload)
}
