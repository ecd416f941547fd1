const UNPAIRED_SURROGATE_PATTERN = /\p{Surrogate}/gu

/** Replaces the unpaired surrogates in a JSON `value`, which Firestore rejects as invalid UTF-8. */
export function toWellFormed<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value), (_key, child: unknown) =>
    typeof child === 'string' ? child.replace(UNPAIRED_SURROGATE_PATTERN, '\ufffd') : child,
  ) as Value
}
