import { beforeEach, describe, expect, test } from 'vitest'
import { getUserRef, listWorkspaceUsers } from '../../../apps/functions/src/database'
import { sendReminders } from '../../../apps/functions/src/notifications/send-reminders'
import { buildTask } from '../../../dev/sample/build-records'
import { createTestWorkspace } from '../../support/workspace'
import { listNotifications } from '../support/records'
import { createTestClosing } from '../support/test-closing'

// 08:00 in Chicago on the days before the test closing's funding date and its task's due date.
const FUNDING_REMINDER_TIME = Date.parse('2025-03-19T08:00:00-05:00')
const TASK_REMINDER_TIME = Date.parse('2025-03-17T08:00:00-05:00')
let workspace

beforeEach(async () => {
  workspace = await createTestWorkspace()
})

/** Runs the job for this workspace's users only, and returns all of the agent's notifications. */
async function runReminders(now) {
  await sendReminders(await listWorkspaceUsers(workspace.id), now)
  return listNotifications(workspace.agent)
}

async function expectFirstReminderAt(time) {
  expect(await runReminders(Date.parse(time) - 1)).toHaveLength(0)
  expect(await runReminders(Date.parse(time))).toHaveLength(1)
}

describe('timing', () => {
  test.each([
    ['America/Los_Angeles', '2025-03-19T08:00:00-07:00', '2025-03-20'],
    ['Asia/Kathmandu', '2025-03-19T08:00:00+05:45', '2025-03-20'],
    ['GMT+05:30', '2025-03-19T08:00:00+05:30', '2025-03-20'],
    ['Pacific/Kiritimati', '2025-03-19T08:00:00+14:00', '2025-03-20'],
    // Daylight saving time starts on March 9 and ends on November 2.
    ['America/Chicago', '2025-03-08T08:00:00-06:00', '2025-03-09'],
    ['America/Chicago', '2025-03-09T08:00:00-05:00', '2025-03-10'],
    ['America/Chicago', '2025-11-01T08:00:00-05:00', '2025-11-02'],
    ['America/Chicago', '2025-11-02T08:00:00-06:00', '2025-11-03'],
  ])('a user in %s is reminded at %s of %s', async (timeZone, time, fundingDate) => {
    await getUserRef(workspace.agent.id).update({ timeZone })
    await createTestClosing(workspace, { fundingDate })
    await expectFirstReminderAt(time)
  })

  test.each([null, 'Invalid/Zone'])(
    "the time zone %s falls back to the owner's",
    async (timeZone) => {
      await getUserRef(workspace.agent.id).update({ timeZone })
      await getUserRef(workspace.owner.id).update({ timeZone: 'Asia/Manila' })
      await createTestClosing(workspace)
      await expectFirstReminderAt('2025-03-19T08:00:00+08:00')
    },
  )

  test('a late run still sends the reminder', async () => {
    await createTestClosing(workspace)
    expect(await runReminders(Date.parse('2025-03-19T23:59:00-05:00'))).toHaveLength(1)
  })

  test('repeated runs send one reminder a day, also on a 25-hour day', async () => {
    await createTestClosing(workspace, { signingDate: '2025-11-02', fundingDate: '2025-11-03' })

    expect(await runReminders(Date.parse('2025-11-01T08:00:00-05:00'))).toHaveLength(1)
    expect(await runReminders(Date.parse('2025-11-01T23:59:00-05:00'))).toHaveLength(1)
    expect(await runReminders(Date.parse('2025-11-02T07:00:00-06:00'))).toHaveLength(1)
    expect(await runReminders(Date.parse('2025-11-02T08:00:00-06:00'))).toHaveLength(2)
    expect(await runReminders(Date.parse('2025-11-02T23:59:00-06:00'))).toHaveLength(2)
  })

  test('concurrent runs send one reminder', async () => {
    await createTestClosing(workspace)

    await Promise.all([
      sendReminders([workspace.agent], FUNDING_REMINDER_TIME),
      sendReminders([workspace.agent], FUNDING_REMINDER_TIME),
    ])

    expect(await listNotifications(workspace.agent)).toHaveLength(1)
  })

  test('a change of time zone does not repeat the reminder', async () => {
    await createTestClosing(workspace)
    await runReminders(FUNDING_REMINDER_TIME)
    await getUserRef(workspace.agent.id).update({ timeZone: 'Pacific/Honolulu' })

    expect(await runReminders(Date.parse('2025-03-19T08:00:00-10:00'))).toHaveLength(1)
  })
})

describe('content', () => {
  test.each([
    ['Tomorrow: Funding', '/dates/funding', FUNDING_REMINDER_TIME],
    ['Tomorrow: Transfer utilities', '?segment=tasks&item=utilities', TASK_REMINDER_TIME],
  ])('"%s" links to %s', async (title, path, now) => {
    const closing = await createTestClosing(workspace)
    expect(await runReminders(now)).toMatchObject([
      {
        kind: 'reminder',
        title,
        body: '4108 Larkspur Bend',
        link: `/closings/${closing.id}${path}`,
      },
    ])
  })

  test('deadlines in several closings share one reminder', async () => {
    await createTestClosing(workspace, { address: '12 Oak St' })
    const closing = await createTestClosing(workspace)
    await closing.writeChildren({
      tasks: Array.from({ length: 3 }, () => buildTask(closing.record, { dueDate: '2025-03-20' })),
    })

    expect(await runReminders(FUNDING_REMINDER_TIME)).toMatchObject([
      {
        title: '5 deadlines tomorrow',
        body: expect.stringMatching(/12 Oak St.*and 2 more$/),
        link: '/?day=2025-03-20',
      },
    ])
  })
})

describe('exclusions', () => {
  test.each([
    ['a deactivated user', () => getUserRef(workspace.agent.id).update({ active: false })],
    [
      'a user with notifications off',
      () => getUserRef(workspace.agent.id).update({ pushEnabled: false }),
    ],
    [
      'a removed member',
      (closing) =>
        closing.call('updateTeam', { addUserIds: [], removeUserIds: [workspace.agent.id] }),
    ],
    ['a cancelled closing', (closing) => closing.call('setClosingStatus', { status: 'cancelled' })],
  ])('no reminder for %s', async (_title, applyExclusion) => {
    await applyExclusion(await createTestClosing(workspace))

    expect(await runReminders(TASK_REMINDER_TIME)).toEqual([])
    expect(await runReminders(FUNDING_REMINDER_TIME)).toEqual([])
  })

  test('no reminder for a met date', async () => {
    await createTestClosing(workspace, { metDates: ['funding'] })
    expect(await runReminders(FUNDING_REMINDER_TIME)).toEqual([])
  })

  test('no reminder for a completed task', async () => {
    const closing = await createTestClosing(workspace)
    await closing.call('updateTask', { taskId: 'utilities', changes: { done: true } })
    expect(await runReminders(TASK_REMINDER_TIME)).toEqual([])
  })
})
