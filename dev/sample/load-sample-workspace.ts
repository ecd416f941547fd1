import { randomUUID } from 'node:crypto'
import { PDFDocument } from '@cantoo/pdf-lib'
import {
  type AssistantRequest,
  type ClosingContents,
  createThreadTitle,
  toCalendarDate,
} from '@keyday/shared'
import type { CallableRequest } from 'firebase-functions/https'
import { getWorkspaceRef } from '../../apps/functions/src/database'
import { approveDraft } from '../../apps/functions/src/drafts/resolve-draft'
import { assistantReply } from '../../apps/functions/src/threads/assistant-reply'
import { writeStoredFile } from '../server/file-server'
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD, SAMPLE_WORKSPACE } from './accounts'
import { buildThread, buildUser } from './build-records'
import { buildHistory, buildScenario } from './build-scenario'
import { type Scenario, SCENARIOS } from './scenarios'
import { writeAccount, writeClosing, writeWorkspace } from './write-records'

async function createSamplePdf(title: string, address: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create()
  const page = pdf.addPage([612, 792])
  page.drawText(title, { x: 72, y: 700, size: 24 })
  page.drawText(`${address}\nThis is a sample file with no legal effect.`, {
    x: 72,
    y: 664,
    size: 12,
  })
  return pdf.save()
}

async function attachSampleFiles(
  { closing, documents }: ClosingContents,
  filesDirectory: string,
): Promise<void> {
  for (const document of documents.filter(({ status }) => status !== 'requested')) {
    const bytes = await createSamplePdf(document.name, closing.address)
    document.fileKey = `${closing.id}/${document.id}.pdf`
    document.mimeType = 'application/pdf'
    document.sizeBytes = bytes.length
    await writeStoredFile(filesDirectory, document.fileKey, bytes)
  }
}

function buildThreadRequest(
  { thread, lateTitles }: Scenario,
  { documents }: ClosingContents,
): AssistantRequest | null {
  if (thread !== 'sentChase') return thread ? { type: thread } : null
  const documentIds = documents.filter(({ name }) => lateTitles?.includes(name)).map(({ id }) => id)
  return { type: 'chase', documentIds, partyId: null }
}

async function loadScenario(scenario: Scenario, filesDirectory: string): Promise<void> {
  const contents = buildScenario(scenario, toCalendarDate(Date.now()))
  await attachSampleFiles(contents, filesDirectory)
  const { closing, ...items } = contents
  const children = { ...items, history: buildHistory(contents) }
  const request = buildThreadRequest(scenario, contents)
  if (!request) return writeClosing(closing, children)

  // The real callables write the messages, so sample threads match what the product produces.
  const thread = buildThread(closing, { title: createThreadTitle(request, contents) })
  await writeClosing(closing, { ...children, threads: [thread] })
  const createCall = (data: object): CallableRequest =>
    ({
      auth: { uid: closing.ownerId },
      data: { closingId: closing.id, ...data },
    }) as CallableRequest
  const { messageId } = await assistantReply.run(
    createCall({ threadId: thread.id, runId: randomUUID(), request }),
  )
  if (scenario.thread === 'sentChase') {
    await approveDraft.run(createCall({ messageId, expectedRevision: 1, approvalId: randomUUID() }))
  }
}

/** Loads the sample workspace, dated from today, unless it already exists. */
export async function loadSampleWorkspace(filesDirectory: string): Promise<void> {
  if ((await getWorkspaceRef(SAMPLE_WORKSPACE.id).get()).exists) return
  await writeWorkspace(SAMPLE_WORKSPACE)
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
  for (const { note, ...account } of SAMPLE_ACCOUNTS) {
    await writeAccount(
      buildUser({ ...account, workspaceId: SAMPLE_WORKSPACE.id, timeZone }),
      SAMPLE_PASSWORD,
    )
  }
  for (const scenario of SCENARIOS) await loadScenario(scenario, filesDirectory)
}
