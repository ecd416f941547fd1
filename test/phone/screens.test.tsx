// A crash, a React error or a string outside <Text> fails any of these tests.
import { screen } from '@testing-library/react-native'
import { pressButton } from './support/interactions'
import { launchApp } from './support/launch-app'
import {
  CLOSING_PATH,
  RECEIVED_DOCUMENT_PATH,
  REQUESTED_DOCUMENT_PATH,
  THREAD_PATH,
} from './support/workspace'

const PARTIES_PATH = `${CLOSING_PATH}?segment=parties`
const TASKS_PATH = `${CLOSING_PATH}?segment=tasks`
const DOCUMENTS_PATH = `${CLOSING_PATH}?segment=documents`
const APPRAISAL_PATH = `${CLOSING_PATH}/dates/appraisal`

test.each([
  ['/', /Outstanding documents/],
  ['/today/deadlines', 'Book the inspection'],
  ['/closings', /Austin, TX/],
  ['/threads', 'Weekly check'],
  ['/account', 'Bluestem Realty'],
  ['/closings/new', 'Property address'],
  [CLOSING_PATH, 'Appraisal'],
  [PARTIES_PATH, 'Marcus Oyelaran'],
  [TASKS_PATH, /Waiting on date/],
  [DOCUMENTS_PATH, 'Survey'],
  [`${CLOSING_PATH}?segment=messages`, 'New thread'],
  [`${CLOSING_PATH}/edit`, 'Purchase price'],
  [`${CLOSING_PATH}/history`, /The appraiser rescheduled/],
  [APPRAISAL_PATH, 'Appraisal report'],
  [REQUESTED_DOCUMENT_PATH, 'Upload'],
  [RECEIVED_DOCUMENT_PATH, 'Approve'],
  [THREAD_PATH, 'Approve & send'],
  ['/set-password?code=abc', 'New password'],
  ['/closings/unknown', 'Not found or no access.'],
  ['/unknown', 'Not found or no access.'],
])('%s renders %s', async (path, expectedText) => {
  await launchApp(path)

  expect(screen.queryAllByText(expectedText)).not.toHaveLength(0)
})

test.each([
  ['reschedule', '/', [/Reschedule.*Book the inspection/], 'Assignee'],
  ['chase', '/', [/(Chase|draft).*: Appraisal report/i], 'Approve & send'],
  ['day counter', `${CLOSING_PATH}/edit`, [/Count days to.*appraisal/i], 'Use this date'],
  ['cancel closing', CLOSING_PATH, ['Closing menu', 'Mark cancelled'], /moves to Cancelled/],
  ['delete closing', CLOSING_PATH, ['Closing menu', 'Delete closing'], /Delete 4108 Larkspur/],
  ['save checklist', CLOSING_PATH, ['Closing menu', 'Save as a checklist'], 'Checklist name'],
  ['date move', APPRAISAL_PATH, ['Change date', 'Clear date'], /These will move/],
  ['new party', PARTIES_PATH, ['Add party'], 'Phone'],
  ['remove party', PARTIES_PATH, ['Edit Marcus Oyelaran', 'Remove party'], /^Remove .*\?$/],
  ['team', PARTIES_PATH, ['Add teammate'], 'Morgan Hale'],
  ['new task', TASKS_PATH, ['Add a task with details'], 'Assignee'],
  ['delete task', TASKS_PATH, [/^Book the inspection/, 'Delete task'], /^Delete .*\?$/],
  ['apply checklist', TASKS_PATH, ['Add a checklist'], /^Add \d+ items$/],
  ['document request', DOCUMENTS_PATH, ['Request'], 'Document name'],
  ['upload', REQUESTED_DOCUMENT_PATH, ['Upload'], 'Take a photo'],
  ['send back', RECEIVED_DOCUMENT_PATH, ['Send back'], 'Reason'],
  ['delete file', RECEIVED_DOCUMENT_PATH, ['Document menu', /^Delete file/], 'Delete the file?'],
  ['chase picker', THREAD_PATH, ['Chase document'], 'Which document?'],
  ['edit draft', THREAD_PATH, ['Edit'], 'Edit draft'],
])('the %s sheet renders', async (_name, path, buttonNames, expectedText) => {
  await launchApp(path)

  for (const buttonName of buttonNames) await pressButton(buttonName)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('the password reset sheet renders', async () => {
  await launchApp('/', { userId: null })

  await pressButton('Forgot password?')

  expect(screen.getByText('Reset your password')).toBeOnTheScreen()
})
