import { ASSISTANT_TIMEOUT_MESSAGE, KeydayError } from '@keyday/shared'
import type { OpenAI } from 'openai'
import * as z from 'zod'

export interface ModelSettings {
  /** Base URL of an endpoint that implements the OpenAI chat protocol. */
  baseUrl: string
  modelName: string
  apiKey: string | null
}

export interface ModelPrompt {
  messages: OpenAI.ChatCompletionMessageParam[]
  tools?: OpenAI.ChatCompletionTool[]
}

export interface ModelCompletion {
  text: string
  toolCall: { name: string; arguments: string } | null
}

export interface LanguageModel {
  /** Rejects with a `KeydayError` on an HTTP error, an unusable response or an aborted `signal`. */
  completePrompt(prompt: ModelPrompt, signal: AbortSignal): Promise<ModelCompletion>
}

export const UNUSABLE_ANSWER_MESSAGE = 'The assistant gave an answer that could not be used.'

const completionSchema = z.object({
  choices: z.array(
    z.object({
      message: z.object({
        content: z.string().nullish(),
        tool_calls: z
          .array(z.object({ function: z.object({ name: z.string(), arguments: z.string() }) }))
          .nullish(),
      }),
    }),
  ),
})

function parseCompletion(response: unknown): ModelCompletion {
  const message = completionSchema.safeParse(response).data?.choices[0]?.message
  const text = message?.content?.trim() ?? ''
  const toolCall = message?.tool_calls?.[0]?.function ?? null
  if (text === '' && toolCall === null)
    throw new KeydayError('unavailable', UNUSABLE_ANSWER_MESSAGE)
  return { text, toolCall }
}

export async function createLanguageModel({
  baseUrl,
  modelName,
  apiKey,
}: ModelSettings): Promise<LanguageModel> {
  // Imported on demand to keep the SDK out of the cold start of every other function.
  const { OpenAI, RateLimitError } = await import('openai')
  const client = new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key. The null header removes it for endpoints that take none.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey === null ? { Authorization: null } : {},
    maxRetries: 0,
  })

  return {
    async completePrompt(prompt, signal) {
      const response = await client.chat.completions
        .create({ ...prompt, model: modelName }, { signal })
        .catch((error: unknown) => {
          if (signal.aborted) throw new KeydayError('unavailable', ASSISTANT_TIMEOUT_MESSAGE)
          throw new KeydayError(
            'unavailable',
            error instanceof RateLimitError
              ? 'The assistant is busy right now.'
              : 'The assistant is not available right now.',
          )
        })
      return parseCompletion(response)
    },
  }
}
