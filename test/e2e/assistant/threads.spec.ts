import { getSegmentPath, getThreadReadId } from '@keyday/shared'
import { getClosingRef } from '../../../apps/functions/src/database'
import { buildDocument, buildTask, buildTextMessage } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { seedClosing } from '../documents/seed'
import { expect, getButton, getRow, getText, signIn, test } from '../fixtures'
import { sendText } from './composer'

test("acceptance 7: What's left? names both open tasks, and only the viewer's unread count is 0", async ({
  page,
  workspace,
}) => {
  const { closing, thread, threadPath } = await seedClosing(workspace)
  await writeClosing(closing, {
    tasks: [
      buildTask(closing, { title: 'Book the inspection' }),
      buildTask(closing, { title: 'Order the home warranty' }),
      buildTask(closing, { title: 'Deliver earnest money', done: true }),
    ],
  })
  async function getUnreadCount(userId: string) {
    const threadReads = getClosingRef(closing.id).collection('threadReads')
    return (await threadReads.doc(getThreadReadId(thread.id, userId)).get()).get('unreadCount')
  }
  await signIn(page, workspace.agent, threadPath)

  await getButton(page, "What's left?").click()

  await expect(getRow(page, 'Book the inspection')).toBeVisible()
  await expect(getRow(page, 'Order the home warranty')).toBeVisible()
  await expect(getRow(page, 'Deliver earnest money')).toBeHidden()
  await expect.poll(() => getUnreadCount(workspace.agent.id)).toBe(0)
  expect(await getUnreadCount(workspace.coordinator.id)).toBe(1)
})

test('a new thread names itself, and is unread for a teammate until they open it', async ({
  page,
  workspace,
  openSecondBrowser,
}) => {
  const { closing } = await seedClosing(workspace)
  const [teammatePage] = await Promise.all([
    openSecondBrowser(workspace.coordinator, '/threads'),
    signIn(page, workspace.agent, getSegmentPath(closing.id, 'messages')),
  ])
  const threadRow = getRow(teammatePage, 'Who is the lender?')
  const threadsTab = teammatePage.getByRole('link', { name: 'Threads' })

  await getButton(page, 'New thread').click()
  await sendText(page, 'Who is the lender?')
  await expect(threadRow).toContainText('4108 Larkspur Bend')
  await expect(threadRow.getByLabel('1 unread')).toBeVisible()
  await expect(threadsTab).toContainText('1')

  await threadRow.click()
  await expect(teammatePage.getByTestId('message')).toHaveCount(2)
  await getButton(teammatePage, 'Back').click()
  await expect(threadsTab).toHaveText('Threads')
})

test('"chase it" chases the document that the last reply was about', async ({
  page,
  workspace,
}) => {
  const { closing, threadPath } = await seedClosing(workspace)
  await writeClosing(closing, { documents: [buildDocument(closing, { name: 'Survey' })] })
  await signIn(page, workspace.agent, threadPath)

  await sendText(page, 'Do we have the appraisal report?')
  await expect(getText(page, /has not arrived from Marcus Oyelaran/)).toBeVisible()
  await sendText(page, 'chase it')

  await expect(getText(page, '4108 Larkspur Bend: appraisal report')).toBeVisible()
})

test('a long thread opens at its newest message and pages backward', async ({
  page,
  workspace,
}) => {
  const { closing, thread, threadPath } = await seedClosing(workspace)
  const messages = Array.from({ length: 70 }, (_, index) =>
    buildTextMessage(thread, { body: `Message ${index + 1}`, createdAt: thread.createdAt + index }),
  )
  await writeClosing(closing, { messages })
  await signIn(page, workspace.agent, threadPath)
  await expect(getText(page, 'Message 70')).toBeInViewport()
  await expect(getText(page, 'Message 1')).toBeHidden()

  await getText(page, 'Message 70').hover()
  while (await getText(page, 'Message 1').isHidden()) await page.mouse.wheel(0, -600)

  await expect(getButton(page, 'Show earlier messages')).toBeHidden()
})
