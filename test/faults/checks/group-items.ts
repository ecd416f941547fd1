/** Returns one array for each distinct key. Node 20 has no `Map.groupBy`. */
export function groupItems(items, getKey) {
  const groups = new Map()
  for (const item of items) {
    const key = getKey(item)
    groups.set(key, [...(groups.get(key) ?? []), item])
  }
  return [...groups.values()]
}
