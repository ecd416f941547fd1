import { createHash } from 'node:crypto'

/** Thrown when an operation finds no record to act on. */
export class NoCandidateError extends Error {}

export function repeatKeys(countsByKey) {
  return Object.entries(countsByKey).flatMap(([key, count]) => Array(count).fill(key))
}

/** A random sequence that depends only on `seed`. */
export class Random {
  drawCount = 0

  constructor(seed) {
    this.seed = seed
  }

  /** Both bounds are inclusive. */
  pickInteger(minimum, maximum) {
    this.drawCount += 1
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest()
    return minimum + (digest.readUInt32BE() % (maximum - minimum + 1))
  }

  pickBoolean(truePercentage = 50) {
    return this.pickInteger(1, 100) <= truePercentage
  }

  pickItem(items) {
    if (items.length === 0) throw new NoCandidateError()
    return items[this.pickInteger(0, items.length - 1)]
  }

  pickWeightedKey(weights) {
    return this.pickItem(repeatKeys(weights))
  }
}
