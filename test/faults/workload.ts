import { runOperation } from './operations/run-operation'

/** The operation that creates the records on which each of these kinds acts. */
const PREREQUISITE_KINDS = {
  deleteClosing: 'createClosing',
  chaseAndApprove: 'createDocumentRequest',
  approveDraft: 'askAssistant',
  markThreadRead: 'askAssistant',
}
const MAXIMUM_EXTRA_ATTEMPTS_PER_KIND = 100

/** Makes `clients` run the operations in `weights` concurrently, and counts the outcomes. */
export class Workload {
  constructor(clients, weights) {
    this.clients = clients
    this.weights = weights
    this.outcomeCounts = Object.fromEntries(
      Object.keys(weights).map((kind) => [
        kind,
        { accepted: 0, refused: 0, unanswered: 0, skipped: 0 },
      ]),
    )
  }

  /** Skipped operations do not count. `onProgress` receives the number completed so far. */
  async runOperations(operationCount, onProgress) {
    let unclaimedCount = operationCount
    let completedCount = 0
    const runClient = async (client) => {
      for (let attempt = 0; attempt < operationCount && unclaimedCount > 0; attempt += 1) {
        unclaimedCount -= 1
        const outcome = await this.runAndCount(client, client.random.pickWeightedKey(this.weights))
        if (outcome === 'skipped') {
          unclaimedCount += 1
          continue
        }
        completedCount += 1
        onProgress(completedCount)
        await client.network.deliverDueRequests()
      }
    }
    await Promise.all(this.clients.map(runClient))
  }

  /** Timing decides which operations are accepted, so a rare kind can need extra attempts. */
  async reachMinimum(minimumAcceptedCount) {
    for (const [kind, counts] of Object.entries(this.outcomeCounts)) {
      for (let attempt = 0; attempt < MAXIMUM_EXTRA_ATTEMPTS_PER_KIND; attempt += 1) {
        if (counts.accepted >= minimumAcceptedCount) break
        const client = this.clients[attempt % this.clients.length]
        if (kind in PREREQUISITE_KINDS) await this.runAndCount(client, PREREQUISITE_KINDS[kind])
        await this.runAndCount(client, kind)
      }
    }
  }

  async runAndCount(client, kind) {
    const outcome = await runOperation(client, kind)
    this.outcomeCounts[kind][outcome] += 1
    return outcome
  }
}
