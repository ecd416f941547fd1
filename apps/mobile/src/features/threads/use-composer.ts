import { messageBodySchema, parseInput } from '@keyday/shared'
import { useEffect, useState } from 'react'
import { createId } from '../../data/writer'
import { useActiveSession, useWriter } from '../../shell'
import { useAsyncAction } from '../../ui'
import type { Assistant } from './use-assistant'

interface ComposerValue {
  text: string
  isNote: boolean
}

export interface ComposerState extends ComposerValue {
  isSaving: boolean
  error: string | null
  changeValue: (changes: Partial<ComposerValue>) => void
  submitText: () => Promise<void>
}

const EMPTY_VALUE: ComposerValue = { text: '', isNote: false }

/** Text is stored on the device until the server has it, so it survives leaving the screen. */
export function useComposer(
  closingId: string,
  routeThreadId: string,
  assistant: Assistant,
): ComposerState {
  const { cache } = useActiveSession()
  const writer = useWriter()
  const submission = useAsyncAction()
  const viewName = `unsent:${closingId}:${routeThreadId}`
  const [value, setValue] = useState<ComposerValue | null>(null)
  const [failedNote, setFailedNote] = useState<{ id: string; body: string } | null>(null)
  const { text, isNote } = value ?? EMPTY_VALUE
  const { unsentRequest } = assistant
  const unconfirmedText = unsentRequest?.type === 'text' ? unsentRequest.text : ''

  useEffect(() => {
    void cache
      .readView<ComposerValue>(viewName)
      .then((entry) => setValue((current) => current ?? entry?.value ?? null))
  }, [cache, viewName])

  useEffect(() => {
    if (value)
      cache.writeView(viewName, {
        closingId,
        isNote: value.isNote,
        text: value.text || unconfirmedText,
      })
  }, [cache, closingId, unconfirmedText, value, viewName])

  /** The effect cannot clear the entry if the screen has closed or a new thread has got its ID. */
  async function clearStoredText(sentText: string): Promise<void> {
    const entry = await cache.readView<ComposerValue>(viewName)
    if (entry?.value.text === sentText) cache.writeView(viewName, EMPTY_VALUE)
  }

  async function saveNote(body: string): Promise<void> {
    // Reusing the ID makes a retry of the same note idempotent.
    const note = failedNote?.body === body ? failedNote : { id: createId(writer), body }
    setFailedNote(note)
    await assistant.addNote(note.id, body)
    setFailedNote(null)
    setValue((current) => (current?.text === text ? EMPTY_VALUE : current))
    await clearStoredText(text)
  }

  async function sendQuestion(body: string): Promise<void> {
    setValue(EMPTY_VALUE)
    if (await assistant.sendRequest({ type: 'text', text: body })) await clearStoredText(body)
  }

  async function submitText(): Promise<void> {
    const body = parseInput(messageBodySchema, text)
    if (isNote) await saveNote(body)
    // Not awaited, so that a note can be saved while the assistant works.
    else void sendQuestion(body)
  }

  return {
    text,
    isNote,
    isSaving: submission.isPending,
    error: submission.error,
    changeValue: (changes) => setValue({ text, isNote, ...changes }),
    submitText: () => submission.run(submitText),
  }
}
