import { collapseWhitespace } from '@keyday/shared'

const EXTENSIONS_PATTERN = /(\.(pdf|jpe?g|png|hei[cf]))+$/i

export function suggestDocumentName(fileName: string): string {
  return collapseWhitespace(fileName.replace(EXTENSIONS_PATTERN, '').replaceAll('_', ' '))
}
