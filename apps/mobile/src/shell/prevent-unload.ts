/** Does nothing on a phone, where an app cannot intercept its termination. */
export function preventUnload(): () => void {
  return () => undefined
}
