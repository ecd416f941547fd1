/** The handlers stay registered, so a repeated signal cannot interrupt the caller's cleanup. */
export function waitForExitSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve())
  })
}
