import type { KeyDateName } from './records/closing'

export const CLOSING_SEGMENTS = ['timeline', 'parties', 'tasks', 'documents', 'messages'] as const
export type ClosingSegment = (typeof CLOSING_SEGMENTS)[number]

export function getClosingPath(closingId: string): string {
  return `/closings/${closingId}`
}

/** The screen scrolls to and highlights the row of `itemId`. */
export function getSegmentPath(
  closingId: string,
  segment: ClosingSegment,
  itemId: string | null = null,
): string {
  return `${getClosingPath(closingId)}?segment=${segment}${itemId ? `&item=${itemId}` : ''}`
}

export function getKeyDatePath(closingId: string, keyDate: KeyDateName): string {
  return `${getClosingPath(closingId)}/dates/${keyDate}`
}

export function getThreadPath(closingId: string, threadId: string): string {
  return `${getClosingPath(closingId)}/threads/${threadId}`
}

export function getDocumentPath(closingId: string, documentId: string): string {
  return `${getClosingPath(closingId)}/documents/${documentId}`
}

export function getSetPasswordPath(passwordCode: string): string {
  return `/set-password?code=${encodeURIComponent(passwordCode)}`
}
