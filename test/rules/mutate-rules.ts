// Weakens each condition of the rules in turn, and exits with 1 if no case detects one of them.
// Needs running test servers: `npm run test:servers`.
import { ACCESS_CASES } from './cases/access'
import { CLOSING_STATUS_CASES } from './cases/closing-status'
import { DATE_VALUE_CASES } from './cases/date-values'
import { FIELD_VALUE_CASES } from './cases/field-values'
import { FORGERY_CASES } from './cases/forgery'
import { QUERY_CASES } from './cases/queries'
import { TEXT_VALUE_CASES } from './cases/text-values'
import { generateMutants } from './mutation/generate-mutants'
import { selectCases } from './mutation/select-cases'
import { createRulesProject, RULES_SOURCE } from './support/rules-project'

const ALL_CASES = [
  ACCESS_CASES,
  CLOSING_STATUS_CASES,
  QUERY_CASES,
  FORGERY_CASES,
  TEXT_VALUE_CASES,
  DATE_VALUE_CASES,
  FIELD_VALUE_CASES,
].flatMap((caseTable) => Object.values(caseTable).flat())

async function findFailingCase(project, cases) {
  for (const rulesCase of cases) {
    if ((await project.sendRequest(rulesCase)) !== rulesCase.expected) return rulesCase
  }
  return null
}

async function listSurvivors(project, mutants) {
  // A case that fails on the unmodified rules would appear to kill every mutant.
  const baselineFailure = await findFailingCase(project, ALL_CASES)
  if (baselineFailure) throw new Error(`The unmodified rules fail a case: ${baselineFailure.name}`)

  const survivors = []
  for (const mutant of mutants) {
    await project.loadRules(mutant.rules)
    const failingCase = await findFailingCase(project, selectCases(ALL_CASES, mutant))
    if (failingCase) console.log(`Killed ${mutant.name}\n  by: ${failingCase.name}`)
    else survivors.push(mutant)
  }
  return survivors
}

const mutants = generateMutants(RULES_SOURCE)
console.log(`Running ${ALL_CASES.length} cases against ${mutants.length} mutants.`)
const project = await createRulesProject()
const survivors = await listSurvivors(project, mutants).finally(project.close)

for (const { name } of survivors) console.error(`Survived ${name}`)
console.log(`${mutants.length - survivors.length} mutants killed, ${survivors.length} survived.`)
process.exit(survivors.length === 0 ? 0 : 1)
