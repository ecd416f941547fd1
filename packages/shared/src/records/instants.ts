function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && value.constructor === Object
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return (
    typeof value === 'object' &&
    value !== null &&
    'toMillis' in value &&
    typeof value.toMillis === 'function'
  )
}

function mapLeaves(
  value: unknown,
  convert: (leaf: unknown, key: string) => unknown,
  key = '',
): unknown {
  if (Array.isArray(value)) return value.map((item) => mapLeaves(item, convert))
  if (!isPlainObject(value)) return convert(value, key)
  const result: Record<string, unknown> = {}
  for (const childKey of Object.keys(value)) {
    result[childKey] = mapLeaves(value[childKey], convert, childKey)
  }
  return result
}

/** Converts a document snapshot of either Firestore SDK into a JSON-serializable record. */
export function decodeRecord<Decoded>(snapshot: { id: string; data(): unknown }): Decoded {
  const fields = mapLeaves(snapshot.data(), (leaf) =>
    isTimestamp(leaf) ? Math.floor(leaf.toMillis()) : leaf,
  )
  return { ...(fields as object), id: snapshot.id } as Decoded
}

/** Converts each number whose key ends in `At` to a `Date`, which Firestore stores as a `Timestamp`. */
export function encodeFields(fields: object): Record<string, unknown> {
  return mapLeaves(fields, (leaf, key) =>
    typeof leaf === 'number' && key.endsWith('At') ? new Date(leaf) : leaf,
  ) as Record<string, unknown>
}
