import { BANK_DETAILS_MESSAGE, WIRE_FRAUD_WARNING } from '@keyday/shared'
import type { Page } from '@playwright/test'
import { getClosingRef } from '../../../apps/functions/src/database'
import { buildDocument, buildParty } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { seedClosing } from '../documents/seed'
import { expect, getButton, getSheet, getText, signIn, test } from '../fixtures'

/** Resolves to the `mailto:` URL that the app opens. */
async function approveDraft(page: Page) {
  const [request] = await Promise.all([
    page.waitForRequest(/^mailto:/),
    getButton(page, 'Approve & send').click(),
  ])
  return new URL(request.url())
}

async function chaseFromThread(page: Page) {
  await getButton(page, 'Chase document').click()
  await getButton(getSheet(page), 'Chase: Appraisal report').click()
  await expect(getText(page, 'Needs approval')).toBeVisible()
}

test('acceptance 8: approving a chase marks it sent and disables Chase for 24 hours', async ({
  page,
  workspace,
}) => {
  const { documentsPath } = await seedClosing(workspace)
  await signIn(page, workspace.coordinator, documentsPath)

  await getButton(page, 'Chase: Appraisal report').click()
  const mailUrl = await approveDraft(page)

  expect(mailUrl.pathname).toBe('marcus@lender.example')
  await expect(getText(getSheet(page), 'Sent')).toBeVisible()
  await expect(getButton(page, 'Chase in 24 h: Appraisal report')).toBeDisabled()
})

test('a chase can include everything else that the party owes', async ({ page, workspace }) => {
  const { closing, documentsPath } = await seedClosing(workspace)
  await writeClosing(closing, {
    documents: [buildDocument(closing, { name: 'Loan approval', requestedFromRole: 'lender' })],
  })
  await signIn(page, workspace.coordinator, documentsPath)

  await getButton(page, 'Chase: Appraisal report').click()
  await getButton(page, 'Include').click()
  await expect(getSheet(page)).toContainText('appraisal report and 1 more')
  await approveDraft(page)

  await expect(getButton(page, /^Chase in 24 h/)).toHaveCount(2)
})

test('an edited client update reaches the mail app intact, once it has no bank details', async ({
  page,
  workspace,
}) => {
  const { closing, threadPath } = await seedClosing(workspace, { side: null })
  await writeClosing(closing, {
    parties: [
      buildParty(closing, { name: 'Zoë Amadi', role: 'seller', email: 'zoe@mail.example' }),
    ],
  })
  await signIn(page, workspace.agent, threadPath)
  const subject = 'Unit #4: 100% done&bcc=other@mail.example'
  const body = 'Zoë & Sam,\n\n<b>50%</b> 🏠\nمرحبا'

  await getButton(page, 'Draft client update').click()
  await getButton(page, 'The seller').click()
  await getButton(page, 'Edit').click()
  await page.getByLabel('Subject').fill(subject)
  await page.getByLabel('Message').fill('Wire it to routing number 021000021.')
  await getButton(page, 'Save').click()
  await expect(getText(page, BANK_DETAILS_MESSAGE)).toBeVisible()
  await page.getByLabel('Message').fill(body)
  await getButton(page, 'Save').click()
  await expect(getText(page, '<b>50%</b> 🏠')).toBeVisible()
  const mailUrl = await approveDraft(page)

  expect(mailUrl.pathname).toBe('zoe@mail.example')
  expect(Object.fromEntries(mailUrl.searchParams)).toEqual({
    subject,
    body: `${body}\n\n${WIRE_FRAUD_WARNING}`.replaceAll('\n', '\r\n'),
  })
})

test('a draft to a removed party is stopped, and Redraft asks for the new recipient', async ({
  page,
  workspace,
}) => {
  const { closing, lender, threadPath } = await seedClosing(workspace)
  await signIn(page, workspace.coordinator, threadPath)
  await chaseFromThread(page)

  await getClosingRef(closing.id).collection('parties').doc(lender.id).delete()
  await expect(getText(page, /out of date. Marcus Oyelaran was removed/)).toBeVisible()
  await expect(getButton(page, 'Approve & send')).toBeHidden()

  await getButton(page, 'Redraft').click()
  await getButton(page, 'Add the lender').click()
  await page.getByLabel('Name').fill('Nadia Osei')
  await page.getByLabel('Email').fill('nadia@lender.example')
  await getButton(page, 'Add party').click()
  await expect(page.getByTestId('message').filter({ hasText: 'Needs approval' })).toContainText(
    'nadia@lender.example',
  )
})
