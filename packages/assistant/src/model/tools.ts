import { KeydayError } from '@keyday/shared'
import * as z from 'zod'
import { type ModelPrompt, UNUSABLE_ANSWER_MESSAGE } from './language-model'

const rewordSchema = z
  .boolean()
  .default(false)
  .describe('True if the user asked for a particular tone, length or language.')

// No tool takes a recipient, changes the record or sends a message.
const toolCallSchema = z.discriminatedUnion('name', [
  z
    .object({ name: z.literal('report_whats_left'), arguments: z.object({}) })
    .describe('List every open task, outstanding document and unmet date.'),
  z
    .object({
      name: z.literal('draft_client_update'),
      arguments: z.object({ reword: rewordSchema }),
    })
    .describe('Draft a status update to the client, for the user to approve.'),
  z
    .object({
      name: z.literal('draft_chase'),
      arguments: z.object({ documentId: z.string(), reword: rewordSchema }),
    })
    .describe('Draft a reminder about an outstanding document, for the user to approve.'),
  z
    .object({ name: z.literal('reword_pending_draft'), arguments: z.object({}) })
    .describe('Change the tone, length or language of the draft that awaits approval.'),
])
export type ToolCall = z.infer<typeof toolCallSchema>

export function listTools(): ModelPrompt['tools'] {
  return toolCallSchema.options.map(({ shape, description }) => ({
    type: 'function',
    function: {
      name: shape.name.value,
      description,
      parameters: z.toJSONSchema(shape.arguments, { io: 'input' }),
    },
  }))
}

export function parseToolCall(toolCall: { name: string; arguments: string }): ToolCall {
  try {
    return toolCallSchema.parse({
      name: toolCall.name,
      arguments: JSON.parse(toolCall.arguments || '{}') as unknown,
    })
  } catch {
    throw new KeydayError('unavailable', UNUSABLE_ANSWER_MESSAGE)
  }
}
