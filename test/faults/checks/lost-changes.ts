import { ANY_VALUE, AT_MOST_ONCE_REQUESTS, LAST_WRITE_WINS_REQUESTS } from './expected-writes'
import { groupItems } from './group-items'

/** All deliveries of an at-most-once request form one group. Any other delivery is its own. */
function getGroupKey(delivery) {
  const { name, input } = delivery
  return name in AT_MOST_ONCE_REQUESTS ? JSON.stringify([name, input]) : delivery
}

/** Returns the group's writes, with the time interval in which they took effect. */
function listGroupWrites(deliveries) {
  const acceptedDeliveries = deliveries.filter(({ error }) => error === null)
  const { name, input, output } = acceptedDeliveries[0] ?? deliveries[0]
  const listWrites = AT_MOST_ONCE_REQUESTS[name] ?? LAST_WRITE_WINS_REQUESTS[name]
  return listWrites(input, output).map((write) => ({
    ...write,
    name,
    closingId: input.closingId,
    isAcknowledged: acceptedDeliveries.length > 0 && write.value !== ANY_VALUE,
    startTime: deliveries[0].startTime,
    // `Infinity` if the server never answered, because the write can then happen at any later time.
    endTime: Math.min(...acceptedDeliveries.map(({ endTime }) => endTime)),
  }))
}

/** The stored value must come from a write that no acknowledged write strictly followed. */
function findLostValue(writes, trees) {
  const acknowledgedWrites = writes.filter(({ isAcknowledged }) => isAcknowledged)
  if (acknowledgedWrites.length === 0) return []
  const { closingId, key, name, value, startTime, readValue } = acknowledgedWrites.at(-1)
  const storedValue = readValue(trees.find((tree) => tree.closingId === closingId))
  // The writes to the record's `exists` key decide whether it may be missing.
  if (storedValue === undefined) return []

  const allowedValues = writes
    .filter(({ endTime }) => endTime >= startTime)
    .map((write) => write.value)
  if (allowedValues.includes(storedValue) || allowedValues.includes(ANY_VALUE)) return []
  return [`${closingId}: ${key} is ${storedValue}, but ${name} set it to ${value}`]
}

/** A change counts as acknowledged once the server has answered, even if the reply was lost. */
export function findLostChanges({ deliveries, trees }) {
  const unrefusedDeliveries = deliveries.filter(({ error }) => error === null || error.retryable)
  const writes = groupItems(unrefusedDeliveries, getGroupKey).flatMap(listGroupWrites)
  return groupItems(writes, ({ closingId, key }) => `${closingId} ${key}`).flatMap((keyWrites) =>
    findLostValue(keyWrites, trees),
  )
}
