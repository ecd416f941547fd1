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
  error: string | null
  changeValue: (changes: Partial<ComposerValue>) => void
  submitText: () => Promise<void>
  /** Drops the stored copy of a request's text, once the server has accepted the request. */
  confirmSent: () => void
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
  const [unconfirmedText, setUnconfirmedText] = useState('')
  const [failedNote, setFailedNote] = useState<{ id: string; body: string } | null>(null)
  const { text, isNote } = value ?? EMPTY_VALUE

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

  const confirmSent = (): void => setUnconfirmedText('')

  async function saveNote(body: string): Promise<void> {
    // Reusing the ID makes a retry of the same note idempotent.
    const note = failedNote?.body === body ? failedNote : { id: createId(writer), body }
    setFailedNote(note)
    await assistant.addNote(note.id, body)
    setFailedNote(null)
    setValue(EMPTY_VALUE)
  }

  async function submitText(): Promise<void> {
    const body = parseInput(messageBodySchema, text)
    if (isNote) {
      await saveNote(body)
    } else {
      setValue(EMPTY_VALUE)
      setUnconfirmedText(body)
      if (!(await assistant.sendRequest({ type: 'text', text: body }))) return
      confirmSent()
    }
    // The effect cannot clear this entry if the screen has closed or a new thread has got its ID.
    cache.writeView(viewName, EMPTY_VALUE)
  }

  return {
    text,
    isNote,
    error: submission.error,
    changeValue: (changes) => setValue({ text, isNote, ...changes }),
    submitText: () => submission.run(submitText),
    confirmSent,
  }
}
