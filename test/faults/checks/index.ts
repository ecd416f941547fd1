import { findWrongAccessFields, findWrongDueDates, findWrongUnreadCounts } from './derived-fields'
import { findRepeatedChases, findRepeatedSends } from './drafts'
import { findLostChanges } from './lost-changes'
import { findOrphans } from './orphans'
import { findCoverageGaps, findFailedRequests } from './run-health'

function checkTrees(trees, run, findViolations) {
  return trees.flatMap((tree) =>
    [...findViolations(tree, run)].map((violation) => `${tree.closingId}: ${violation}`),
  )
}

function checkExistingClosings(run, findViolations) {
  const trees = run.trees.filter(({ closing }) => closing !== null)
  return checkTrees(trees, run, findViolations)
}

/** Each check takes the result of `runScenario` and returns one message for each violation. */
export const CHECKS = {
  'no acknowledged change is lost': findLostChanges,
  'every anchored date is right': (run) => checkExistingClosings(run, findWrongDueDates),
  'copied fields match their closing': (run) => checkExistingClosings(run, findWrongAccessFields),
  'unread counts match the messages': (run) => checkExistingClosings(run, findWrongUnreadCounts),
  'no draft was sent twice': (run) => checkExistingClosings(run, findRepeatedSends),
  'no document was chased twice in 24 hours': (run) =>
    checkExistingClosings(run, findRepeatedChases),
  'nothing is orphaned': (run) => checkTrees(run.trees, run, findOrphans),
  'no request failed under contention': (run) => [...findFailedRequests(run)],
  'every operation and fault was exercised': (run) => [...findCoverageGaps(run)],
}
