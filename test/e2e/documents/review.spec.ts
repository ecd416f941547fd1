import { NOT_FOUND_MESSAGE } from '@keyday/shared'
import { writeClosing } from '../../../dev/sample/write-records'
import { writeStoredFile } from '../../../dev/server/file-server'
import { TEST_FILES_DIRECTORY } from '../../emulator/test-environment'
import type { TestWorkspace } from '../../support/workspace'
import { expect, getButton, getRow, getSheet, getText, signIn, test } from '../fixtures'
import { holdResponse } from './callables'
import { createPdf, dropFiles, readStoredFiles } from './files'
import { seedClosing } from './seed'

async function seedApprovedReport(workspace: TestWorkspace) {
  const { closing, report, reportPath } = await seedClosing(workspace)
  const { buffer } = createPdf()
  const fileKey = `${closing.id}/report.pdf`
  await writeStoredFile(TEST_FILES_DIRECTORY, fileKey, buffer)
  await writeClosing(closing, {
    documents: [
      {
        ...report,
        status: 'approved',
        fileKey,
        mimeType: 'application/pdf',
        sizeBytes: buffer.length,
      },
    ],
  })
  return { closing, reportPath }
}

test('a replacement removes the old file and needs approving again', async ({
  page,
  workspace,
}) => {
  const { closing, reportPath } = await seedApprovedReport(workspace)
  await signIn(page, workspace.coordinator, reportPath)
  await expect(getText(page, 'Approved')).toBeVisible()
  const replacement = createPdf()

  await dropFiles(page, replacement)
  await getButton(page, 'Replace').click()
  await expect(getText(page, 'Received')).toBeVisible()
  await expect.poll(() => readStoredFiles(closing.id)).toEqual([replacement.buffer])

  await getButton(page, 'Approve').click()
  await expect(getText(page, /^Approved document/)).toBeVisible()
})

test('the next chase gives the reason that a document was sent back', async ({
  page,
  workspace,
}) => {
  const { reportPath } = await seedApprovedReport(workspace)
  await signIn(page, workspace.coordinator, reportPath)

  await getButton(page, 'Send back').click()
  await page.getByLabel('Reason').fill('Page 3 is not signed')
  await getButton(getSheet(page), 'Send back').click()
  await getButton(page, 'Chase: Appraisal report').click()

  await expect(getSheet(page)).toContainText('We sent the last copy back: Page 3 is not signed.')
})

test('deleting a document returns to the list without showing "Not found"', async ({
  page,
  workspace,
}) => {
  const { closing, reportPath } = await seedApprovedReport(workspace)
  await signIn(page, workspace.coordinator, reportPath)
  const releaseResponse = await holdResponse(page, 'deleteDocument')

  await getButton(page, 'Document menu').click()
  await getRow(page, 'Delete document').click()
  await getButton(page, 'Delete document').click()
  // The app removes the file once its listeners have seen the deletion.
  await expect.poll(() => readStoredFiles(closing.id)).toHaveLength(0)
  await expect(getText(page, 'Delete the document?')).toBeVisible()
  await expect(getText(page, NOT_FOUND_MESSAGE)).toBeHidden()

  releaseResponse()
  await expect(getText(page, 'No documents yet')).toBeVisible()
})
