import { beforeAll, describe, expect, test } from 'vitest'
import { CHECKS } from './checks'
import { runScenario } from './run-scenario'
import { FULL_SCENARIO, SHORT_SCENARIO } from './scenarios'

const isFullRun = process.env.KEYDAY_FAULT_SCENARIO === 'full'
const scenario = isFullRun ? FULL_SCENARIO : SHORT_SCENARIO

function printCounts({ outcomeCounts, faultCounts, deliveries, restartCount }) {
  console.table(outcomeCounts)
  console.table({ faults: faultCounts })
  console.log(`Requests delivered: ${deliveries.length}. Function restarts: ${restartCount}.`)
}

describe(`after ${scenario.operationCount} operations with KEYDAY_SEED=${scenario.seed}`, () => {
  let run
  beforeAll(async () => {
    run = await runScenario(scenario)
    if (isFullRun) printCounts(run)
  }, scenario.timeoutMs)

  test.each(Object.entries(CHECKS))('%s', (_name, findViolations) => {
    expect(findViolations(run)).toEqual([])
  })
})
