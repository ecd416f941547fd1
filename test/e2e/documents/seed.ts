import { type Closing, getDocumentPath, getSegmentPath, getThreadPath } from '@keyday/shared'
import { buildDocument, buildParty, buildThread } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing, type TestWorkspace } from '../../support/workspace'

/** Writes a closing with an empty thread, and a lender who owes the appraisal report. */
export async function seedClosing(workspace: TestWorkspace, fields: Partial<Closing> = {}) {
  const closing = buildTeamClosing(workspace, fields)
  const lender = buildParty(closing, { name: 'Marcus Oyelaran', email: 'marcus@lender.example' })
  const report = buildDocument(closing, {
    name: 'Appraisal report',
    requestedFromPartyId: lender.id,
    requestedFromRole: 'lender',
  })
  const thread = buildThread(closing)
  await writeClosing(closing, { parties: [lender], documents: [report], threads: [thread] })
  return {
    closing,
    lender,
    report,
    thread,
    documentsPath: getSegmentPath(closing.id, 'documents'),
    reportPath: getDocumentPath(closing.id, report.id),
    threadPath: getThreadPath(closing.id, thread.id),
  }
}
