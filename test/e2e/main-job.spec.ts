import { getDateFromToday } from './dates'
import {
  chooseOption,
  expect,
  getButton,
  getRow,
  getSheet,
  getText,
  openTab,
  signIn,
  test,
} from './fixtures'

test('a coordinator opens a closing and chases a document, which title uploads live', async ({
  page,
  workspace,
  openSecondBrowser,
}) => {
  const titlePage = await openSecondBrowser(workspace.titleOfficer)
  await signIn(page, workspace.coordinator)

  await test.step('create the closing', async () => {
    await openTab(page, 'Closings')
    await getButton(page, 'New closing').click()
    await page.getByLabel('Property address').fill('77 Tern Hollow, Round Rock, TX')
    await page.getByLabel('Appraisal', { exact: true }).fill(getDateFromToday(3))
    await page.getByRole('checkbox', { name: 'Elena Vasquez' }).click()
    await getButton(page, 'Save').click()
    await expect(getRow(titlePage, 'Appraisal')).toContainText('In 3 days')
  })

  await test.step('move the appraisal', async () => {
    await getRow(page, 'Appraisal').click()
    await getButton(page, 'Change date').click()
    await page.getByLabel('New date').fill(getDateFromToday(5))
    await getButton(page, 'Continue').click()
    await getButton(page, 'Move dates').click()
    await expect(getRow(titlePage, 'Appraisal')).toContainText('In 5 days')
  })

  await test.step('request and chase a document', async () => {
    await getButton(page, 'Request').click()
    await page.getByLabel('Document name').fill('Title commitment')
    await chooseOption(page, 'Title')
    await getButton(page, 'Add request').click()
    await getButton(page, 'Chase: Title commitment').click()
    await getButton(page, 'Add the title company').click()
    await page.getByLabel('Name').fill('Elena Vasquez')
    await page.getByLabel('Email').fill('elena@title.example')
    await getButton(page, 'Add party').click()
    await getButton(page, 'Approve & send').click()
    await expect(getText(getSheet(page), 'Sent')).toBeVisible()
    await expect(getButton(titlePage, 'Chase in 24 h: Title commitment')).toBeDisabled()
  })

  await test.step('upload the file as title', async () => {
    await getButton(titlePage, 'Upload: Title commitment').click()
    const fileChooser = titlePage.waitForEvent('filechooser')
    await getButton(titlePage, 'Choose a file').click()
    await (
      await fileChooser
    ).setFiles({
      name: 'commitment.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('%PDF-1.7\n%%EOF\n'),
    })
    await expect(getRow(page, 'Review')).toContainText('Title commitment')
  })
})
