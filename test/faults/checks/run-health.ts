import { KeydayError } from '@keyday/shared'

/** Injected faults never reach `deliveries`, so these are failures of the server itself. */
export function* findFailedRequests({ deliveries }) {
  for (const { name, error } of deliveries) {
    const isRefusal = error instanceof KeydayError && !error.retryable
    if (error && !isRefusal) yield `${name} failed: ${error.message}`
  }
}

export function* findCoverageGaps({ scenario, outcomeCounts, faultCounts }) {
  const { minimumAcceptedCount } = scenario
  for (const [kind, { accepted }] of Object.entries(outcomeCounts)) {
    if (accepted < minimumAcceptedCount) {
      yield `${kind} was accepted ${accepted} times, expected at least ${minimumAcceptedCount}`
    }
  }
  for (const [fault, count] of Object.entries(faultCounts)) {
    if (count === 0) yield `fault ${fault} was never injected`
  }
}
