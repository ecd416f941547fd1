/** Returns the entries of `next` that are defined and not strictly equal to those of `current`. */
export function pickChangedFields<Fields extends object>(
  current: NoInfer<Fields>,
  next: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {}
  for (const key of Object.keys(next) as (keyof Fields)[]) {
    if (next[key] !== undefined && next[key] !== current[key]) changes[key] = next[key]
  }
  return changes
}

export function hasFields(changes: object): boolean {
  return Object.keys(changes).length > 0
}
