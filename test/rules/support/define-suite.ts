import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { createRulesProject } from './rules-project'

/** Defines one test for each case. `projectName` must be unique, because files run in parallel. */
export function defineRulesSuite(projectName, caseTables) {
  let project
  beforeAll(async () => {
    project = await createRulesProject(projectName)
  })
  afterAll(() => project?.close())

  describe.each(caseTables.flatMap(Object.entries))('%s', (_group, cases) => {
    for (const rulesCase of cases) {
      test(rulesCase.name, async () => {
        expect(await project.sendRequest(rulesCase)).toBe(rulesCase.expected)
      })
    }
  })
}
