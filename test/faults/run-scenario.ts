import { Client } from './client'
import { FaultyNetwork } from './faulty-network'
import { cleanUpFiles } from './operations/files'
import { Random } from './random'
import { readClosingTree } from './read-closing-tree'
import { restartFunctions } from './restart-functions'
import { seedWorkspace } from './seed-workspace'
import { Workload } from './workload'

/** Users keep working during a restart. Returns the number of completed restarts. */
async function runWithRestarts(workload, { operationCount, restartAfterCounts }) {
  const restarts = []
  await workload.runOperations(operationCount, (completedCount) => {
    if (restartAfterCounts.includes(completedCount)) restarts.push(restartFunctions())
  })
  await Promise.all(restarts)
  return restarts.length
}

function listClosingIds({ seededClosingIds }, deliveries) {
  const creations = deliveries.filter(({ name }) => name === 'createClosing')
  return [...new Set([...seededClosingIds, ...creations.map(({ input }) => input.closingId)])]
}

/** Runs `scenario` in a new workspace. Returns what was sent and what is stored afterwards. */
export async function runScenario(scenario) {
  const { seed, closingCount, overlapPercentage, weights, minimumAcceptedCount } = scenario
  const workspace = await seedWorkspace(closingCount)
  const network = new FaultyNetwork(new Random(`${seed}:network`), overlapPercentage)
  const clients = workspace.users.map(
    (user, index) =>
      new Client({ user, workspace, network, random: new Random(`${seed}:${index}`) }),
  )
  try {
    await Promise.all(clients.map((client) => client.signIn()))
    const workload = new Workload(clients, weights)
    const restartCount = await runWithRestarts(workload, scenario)
    await workload.reachMinimum(minimumAcceptedCount)
    await network.stopFaults()
    await Promise.all(clients.map(cleanUpFiles))

    const { deliveries, faultCounts } = network
    const trees = await Promise.all(listClosingIds(workspace, deliveries).map(readClosingTree))
    const { outcomeCounts } = workload
    const { users } = workspace
    return { scenario, users, trees, deliveries, faultCounts, outcomeCounts, restartCount }
  } finally {
    await Promise.all(clients.map((client) => client.closeApp()))
  }
}
