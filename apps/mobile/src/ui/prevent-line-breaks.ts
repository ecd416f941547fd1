const NON_BREAKING_SPACE = '\u00A0'

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NON_BREAKING_SPACE)
}
