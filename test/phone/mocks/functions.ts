/** Receives the name and input of every callable that the app invokes. */
export const handleCallable = jest.fn(async () => null)

export function httpsCallable(_functions, name) {
  return async (input) => ({ data: await handleCallable(name, input) })
}
