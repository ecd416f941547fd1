import { buildDocument, buildTask } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing, type TestWorkspace } from '../../support/workspace'
import { getDateFromToday, TODAY } from '../dates'

/** Writes a closing with a task due today, an appraisal in 3 days and a requested survey. */
export async function seedClosing(workspace: TestWorkspace) {
  const closing = buildTeamClosing(workspace, {
    address: '77 Tern Hollow, Round Rock, TX',
    appraisalDate: getDateFromToday(3),
  })
  await writeClosing(closing, {
    tasks: [buildTask(closing, { title: 'Book the inspection', dueDate: TODAY })],
    documents: [buildDocument(closing, { name: 'Survey', requestedFromRole: 'lender' })],
  })
  return closing
}
