import type { ModelSettings } from '@keyday/assistant'

/** Returns `null` unless the operator has set both `MODEL_BASE_URL` and `MODEL_NAME`. */
export function readModelSettings(): ModelSettings | null {
  const { MODEL_BASE_URL: baseUrl, MODEL_NAME: modelName, MODEL_API_KEY: apiKey } = process.env
  return baseUrl && modelName ? { baseUrl, modelName, apiKey: apiKey || null } : null
}
