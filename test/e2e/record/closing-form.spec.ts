import { getFirestore } from 'firebase-admin/firestore'
import {
  chooseOption,
  expect,
  getButton,
  getRow,
  getSheet,
  getText,
  openTab,
  signIn,
} from '../fixtures'
import { getField, readClosings, test } from './support'

test('acceptance 2: a new closing appears in the list, and its appraisal on Today', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.agent, '/closings')
  await getButton(page, 'Create a closing').click()
  await getField(page, 'Property address').fill('12 Oak St, Austin, TX')
  await getField(page, 'Appraisal').fill('mar 13')
  await getButton(page, 'Save').click()
  await expect(page.getByRole('heading', { name: '12 Oak St' })).toBeVisible()

  await getButton(page, 'Back').click()
  await expect(page.getByTestId('closing-card')).toHaveText(
    /12 Oak St.*Active.*Appraisal · Mar\u00A013/,
  )
  await openTab(page, 'Today')
  await expect(getRow(page, 'Appraisal')).toHaveText(/12 Oak St.*In 3 days/)
})

test('a financed Texas purchase is set up in at most 15 taps and filled fields', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.coordinator)
  const interactions = [
    () => openTab(page, 'Closings'),
    () => getButton(page, 'New closing').click(),
    () => getField(page, 'Property address').fill('12 Oak St, Austin, TX 78745'),
    () => getField(page, 'Purchase price').fill('450k'),
    () => chooseOption(page, 'Texas'),
    () => chooseOption(page, 'Financed buyer'),
    () => getField(page, 'Contract effective').fill('3/10'),
    () => getField(page, 'Option period ends').fill('3/17'),
    () => getField(page, 'Appraisal').fill('3/26'),
    () => getField(page, 'Financing deadline').fill('3/31'),
    () => getField(page, 'Walkthrough').fill('4/8'),
    () => getField(page, 'Signing').fill('4/9'),
    () => getField(page, 'Funding').fill('4/9'),
    () => getButton(page, 'Save').click(),
  ]
  for (const interact of interactions) await interact()

  expect(interactions.length).toBeLessThanOrEqual(15)
  await expect(getText(page, '0 of 37 tasks · 0 of 16 documents')).toBeVisible()
  // The third day is a Saturday, so the deadline rolls to Monday.
  await expect(getRow(page, 'Earnest money due')).toContainText('Mar 15')
  expect(await readClosings(workspace.id)).toMatchObject([
    {
      purchasePriceCents: 45_000_000,
      side: 'buyer',
      holidays: 'texas',
      effectiveDate: '2027-03-10',
      optionPeriodEnd: '2027-03-17',
      appraisalDate: '2027-03-26',
      financingDeadline: '2027-03-31',
      walkthroughDate: '2027-04-08',
      signingDate: '2027-04-09',
      fundingDate: '2027-04-09',
    },
  ])
})

test('a refused save keeps the form, and a double tap on Save creates one closing', async ({
  page,
  workspace,
}) => {
  const userRef = getFirestore().doc(`users/${workspace.coordinator.id}`)
  await signIn(page, workspace.coordinator, '/closings/new')
  await getField(page, 'Property address').fill('12 Oak St')
  await getField(page, 'Funding').fill('4/9')

  await test.step('the form refuses an unclear price', async () => {
    await getField(page, 'Purchase price').fill('450-475k')
    await getButton(page, 'Save').click()
    await expect(getText(page, /^That price is unclear/)).toBeVisible()
    await getField(page, 'Purchase price').fill(' 450,000 ')
  })

  await test.step('the rules refuse a funding date from an agent', async () => {
    await userRef.update({ role: 'agent' })
    await expect(getField(page, 'Funding')).not.toBeEditable()
    await getButton(page, 'Save').click()
    await expect(getText(page, /^That wasn't saved/)).toBeVisible()
    await expect(getField(page, 'Property address')).toHaveValue('12 Oak St')
  })

  await userRef.update({ role: 'coordinator' })
  await expect(getField(page, 'Funding')).toBeEditable()
  await getButton(page, 'Save').dblclick()
  await expect(page.getByRole('heading', { name: '12 Oak St' })).toBeVisible()
  expect(await readClosings(workspace.id)).toMatchObject([
    { purchasePriceCents: 45_000_000, fundingDate: '2027-04-09' },
  ])
})

for (const [timezoneId, startTime] of [
  ['America/Los_Angeles', '2027-03-10T23:30:00-08:00'],
  ['Asia/Manila', '2027-03-10T00:15:00+08:00'],
]) {
  test.describe(`near midnight in ${timezoneId}`, () => {
    test.use({ timezoneId, startTime })

    test('Mar 20 is stored and shown as Mar 20', async ({ page, workspace }) => {
      await signIn(page, workspace.coordinator, '/closings/new')
      await getField(page, 'Property address').fill('12 Oak St')
      await getField(page, 'Funding').fill('Mar 20')
      await getButton(page, 'Save').click()

      await expect(getRow(page, 'Funding')).toHaveText(/Mar 20.*In 10 days/)
      expect(await readClosings(workspace.id)).toMatchObject([{ fundingDate: '2027-03-20' }])
    })
  })
}

test.describe('before the November clock change', () => {
  test.use({ startTime: '2027-11-04T12:00:00-05:00' })

  test('a Texas loan approval counted to Thanksgiving stays on that day', async ({
    page,
    workspace,
  }) => {
    await signIn(page, workspace.coordinator, '/closings/new')
    await chooseOption(page, 'Texas')
    await chooseOption(page, 'Financed buyer')
    await getField(page, 'Contract effective').fill('11/4')
    await getButton(page, 'Count days to the financing deadline').click()
    await getField(page, 'Days after the effective date').fill('21')
    await expect(getSheet(page)).toContainText('Nov 25 is Thanksgiving')
    await getButton(page, 'Use this date').click()

    await expect(getField(page, 'Financing deadline')).toHaveValue('Thu, Nov 25')
    await getButton(page, /Preview and untick items/).click()
    await expect(getRow(page, "Buyer's loan approval due")).toContainText('Nov 25')
  })
})
