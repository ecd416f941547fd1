export const LIMITS = {
  fileBytes: 25 * 1024 * 1024,
  scanPages: 30,
  cameraImagePixels: 2000,
  nameLength: 200,
  reasonLength: 500,
  messageLength: 8000,
  offsetDays: 365,
  itemsPerClosing: 1000,
  membersPerClosing: 50,
  priceCents: 999_999_999_999,
  assistantRequestsPerMinute: 30,
  assistantContextMessages: 30,
  assistantTimeoutMs: 60_000,
} as const

export const ITEM_LIMIT_MESSAGE = 'A closing holds at most 1,000 tasks and documents.'
