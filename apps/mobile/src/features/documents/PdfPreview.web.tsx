import type { CSSProperties, ReactNode } from 'react'
import type { PdfPreviewProps } from './PdfPreview'

const FRAME_STYLE: CSSProperties = { height: '56vh', border: 0 }

export function PdfPreview({ url, title, fallback }: PdfPreviewProps): ReactNode {
  // A browser with no PDF viewer would download the file instead.
  if (!navigator.pdfViewerEnabled) return fallback
  return <iframe title={title} src={`${url}#toolbar=0&navpanes=0&view=FitH`} style={FRAME_STYLE} />
}
