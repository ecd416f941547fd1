import { CALLABLES, KeydayError } from '@keyday/shared'
import { repeatKeys } from './random'

/** Each block of 30 requests has exactly these faults, so even a short run has every kind. */
const FAULTS_PER_BLOCK = { none: 21, lostReply: 3, delayedRequest: 2, duplicate: 1, lateRepeat: 3 }
const MAXIMUM_DELAY_IN_DELIVERIES = 150

function createConnectionError() {
  return new KeydayError('unavailable', 'Injected connection failure.')
}

function ignoreKeydayError(error) {
  if (!(error instanceof KeydayError)) throw error
}

/** Carries every write of every user, injects faults, and records what the server answered. */
export class FaultyNetwork {
  /** One entry for each time that a request was sent to the server. */
  deliveries = []
  faultCounts = Object.fromEntries(Object.keys(FAULTS_PER_BLOCK).map((fault) => [fault, 0]))
  isFaulty = true
  remainingFaults = []
  delayedRequests = []
  deliveryPromises: Promise<unknown>[] = []
  callQueue = Promise.resolve()

  constructor(random, overlapPercentage) {
    this.random = random
    this.overlapPercentage = overlapPercentage
  }

  /** `request` is `{ name, input, send }`, where `send` calls the app's data layer. */
  async sendRequest(request) {
    const fault = this.isFaulty ? this.takeFault() : 'none'
    this.faultCounts[fault] += 1
    switch (fault) {
      case 'lostReply':
        await this.deliverRequest(request).catch(ignoreKeydayError)
        throw createConnectionError()
      case 'delayedRequest':
        this.delayRequest(request)
        throw createConnectionError()
      case 'duplicate':
        return this.deliverTwice(request)
      case 'lateRepeat': {
        const output = await this.deliverRequest(request)
        this.delayRequest(request)
        return output
      }
      default:
        return this.deliverRequest(request)
    }
  }

  async deliverDueRequests(deliveryCount = this.deliveries.length) {
    const dueRequests = this.delayedRequests.filter(({ dueCount }) => dueCount <= deliveryCount)
    this.delayedRequests = this.delayedRequests.filter(({ dueCount }) => dueCount > deliveryCount)
    for (const { request } of dueRequests) {
      await this.deliverRequest(request).catch(ignoreKeydayError)
    }
  }

  /** Resolves once no request is delayed or in flight. */
  async stopFaults() {
    this.isFaulty = false
    await Promise.allSettled(this.deliveryPromises)
    await this.deliverDueRequests(Infinity)
  }

  takeFault() {
    if (this.remainingFaults.length === 0) this.remainingFaults = repeatKeys(FAULTS_PER_BLOCK)
    const index = this.random.pickInteger(0, this.remainingFaults.length - 1)
    return this.remainingFaults.splice(index, 1)[0]
  }

  delayRequest(request) {
    const delay = this.random.pickInteger(1, MAXIMUM_DELAY_IN_DELIVERIES)
    this.delayedRequests.push({ request, dueCount: this.deliveries.length + delay })
  }

  deliverRequest(request) {
    return this.scheduleDelivery(request, () => this.sendAndRecord(request))
  }

  /** Both copies run concurrently, and the sender receives the reply to the second. */
  deliverTwice(request) {
    return this.scheduleDelivery(request, async () => {
      const replies = [this.sendAndRecord(request), this.sendAndRecord(request)]
      await Promise.allSettled(replies)
      return replies[1]
    })
  }

  /**
   * The Firestore emulator locks a queried collection in all closings at once, and ends a deadlock
   * only by a 2-second timeout. To bound the run's duration, most calls wait in one queue. The other
   * `overlapPercentage`, and all direct writes, race whatever is running.
   */
  scheduleDelivery({ name }, deliver) {
    const isQueued = name in CALLABLES && !this.random.pickBoolean(this.overlapPercentage)
    const promise = isQueued ? this.callQueue.then(deliver, deliver) : deliver()
    if (isQueued) this.callQueue = promise
    this.deliveryPromises.push(promise)
    return promise
  }

  async sendAndRecord({ name, input, send }) {
    const delivery = { name, input, error: null, startTime: performance.now() }
    this.deliveries.push(delivery)
    try {
      delivery.output = await send()
      return delivery.output
    } catch (error) {
      delivery.error = error
      throw error
    } finally {
      delivery.endTime = performance.now()
    }
  }
}
