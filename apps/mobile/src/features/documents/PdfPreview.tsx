import type { ReactNode } from 'react'

export interface PdfPreviewProps {
  url: string
  title: string
  /** Shown where a PDF cannot be drawn inline. */
  fallback: ReactNode
}

/** Phones open a PDF in the system's previewer. */
export function PdfPreview({ fallback }: PdfPreviewProps): ReactNode {
  return fallback
}
