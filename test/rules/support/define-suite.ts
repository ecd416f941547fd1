import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { createRulesProject } from './rules-project'

/** Defines one test for each case. Each of `caseTables` maps a group name to its cases. */
export function defineRulesSuite(caseTables) {
  let project
  beforeAll(async () => {
    project = await createRulesProject()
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
