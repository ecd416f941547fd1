import { writeFile } from 'node:fs/promises'
import { PDFDocument } from '@cantoo/pdf-lib'
import { getClosingRef } from '../../../apps/functions/src/database'
import { TEST_PORTS } from '../../emulator/test-environment'
import { expect, getButton, getRow, getSheet, getText, signIn, test } from '../fixtures'
import { chooseFiles, createPdf, createPhoto, dropFiles, MEGABYTE, readStoredFiles } from './files'
import { seedClosing } from './seed'

async function listDocumentStatuses(closingId: string) {
  const { docs } = await getClosingRef(closingId).collection('documents').get()
  return docs.map((document) => document.get('status'))
}

async function getJpegSize(jpeg: Buffer) {
  const pdf = await PDFDocument.create()
  return (await pdf.embedJpg(new Uint8Array(jpeg))).size()
}

test('acceptance 5: a 3 MB camera photo is stored upright at 2,000 px, and its request leaves Today', async ({
  page,
  workspace,
}) => {
  const { closing } = await seedClosing(workspace)
  await signIn(page, workspace.agent)
  const photo = await createPhoto(page, {
    width: 2400,
    height: 1800,
    noiseRows: 800,
    isRotated: true,
  })
  expect(photo.buffer.length).toBeGreaterThan(3 * MEGABYTE)

  await getButton(page, 'Upload: Appraisal report').click()
  await chooseFiles(page, 'Take a photo', photo)
  await getButton(page, 'Upload').click()

  await expect(getText(page, /^Nothing needs attention/)).toBeVisible()
  expect(await listDocumentStatuses(closing.id)).toEqual(['received'])
  expect(await Promise.all(readStoredFiles(closing.id).map(getJpegSize))).toEqual([
    { width: 1500, height: 2000 },
  ])
})

test('acceptance 6: a 30 MB PDF is refused and creates no record', async ({ page, workspace }) => {
  const { closing, documentsPath } = await seedClosing(workspace)
  await signIn(page, workspace.agent, documentsPath)
  const filePath = test.info().outputPath('large.pdf')
  await writeFile(filePath, createPdf('large.pdf', 30 * MEGABYTE).buffer)

  await getButton(page, 'Scan or upload').click()
  await chooseFiles(page, 'Choose a file', filePath)

  await expect(getText(page, 'File exceeds 25 MB')).toBeVisible()
  expect(await listDocumentStatuses(closing.id)).toEqual(['requested'])
  expect(readStoredFiles(closing.id)).toHaveLength(0)
})

test("a dropped file opens byte for byte in a teammate's browser", async ({
  page,
  workspace,
  openSecondBrowser,
}) => {
  const { documentsPath } = await seedClosing(workspace)
  const [teammatePage] = await Promise.all([
    openSecondBrowser(workspace.coordinator, documentsPath),
    signIn(page, workspace.titleOfficer, documentsPath),
  ])
  const pdf = createPdf('Title_commitment.PDF')

  await expect(getRow(page, 'Appraisal report')).toBeVisible()
  await dropFiles(page, pdf)
  await getButton(page, 'Upload').click()

  await getRow(teammatePage, 'Title commitment').click()
  const [viewerPage] = await Promise.all([
    teammatePage.waitForEvent('popup'),
    getButton(teammatePage, 'Open').click(),
  ])
  const response = await teammatePage.request.get(viewerPage.url())
  expect(response.headers()['content-type']).toBe('application/pdf')
  expect(await response.body()).toEqual(pdf.buffer)
})

test('several photos become one PDF, after reordering and removing pages', async ({
  page,
  workspace,
}) => {
  const { closing, reportPath } = await seedClosing(workspace)
  await signIn(page, workspace.agent, reportPath)
  const photos = await Promise.all(
    [100, 200, 300].map((height) => createPhoto(page, { width: 612, height })),
  )

  await getButton(page, 'Upload').click()
  await chooseFiles(page, 'Choose photos', photos)
  await getButton(page, 'Move page 3 up').click()
  await getButton(page, 'Remove page 1').click()
  await getButton(getSheet(page), 'Upload').click()

  await expect(getText(page, 'Received')).toBeVisible()
  const pdf = await PDFDocument.load(readStoredFiles(closing.id)[0]!)
  expect(pdf.getPages().map((pdfPage) => pdfPage.getHeight())).toEqual([300, 200])
})

test('a failed upload leaves the document requested until Retry stores the file', async ({
  page,
  workspace,
}) => {
  const { closing, reportPath } = await seedClosing(workspace)
  await signIn(page, workspace.agent, reportPath)
  await page.route(
    ({ port }) => Number(port) === TEST_PORTS.files,
    (route) => route.abort(),
    { times: 1 },
  )
  const pdf = createPdf()

  await getButton(page, 'Upload').click()
  await chooseFiles(page, 'Choose a file', pdf)
  await expect(getText(page, "The upload didn't finish.")).toBeVisible()
  expect(await listDocumentStatuses(closing.id)).toEqual(['requested'])

  await getButton(page, 'Retry').click()
  await expect(getText(page, 'Received')).toBeVisible()
  expect(readStoredFiles(closing.id)).toEqual([pdf.buffer])
})
