import { EventEmitter, once } from 'node:events'
import express from 'express'
import { onTestFinished, vi } from 'vitest'
import { LOOPBACK_HOST } from '../../../dev/ports'

function createMessageHandler(message) {
  return (response) =>
    response.json({
      object: 'chat.completion',
      choices: [{ index: 0, message: { role: 'assistant', ...message } }],
    })
}

export function respondWithText(content) {
  return createMessageHandler({ content })
}

export function respondWithToolCall(name, toolArguments = {}) {
  const toolCall = {
    id: 'call',
    type: 'function',
    function: { name, arguments: JSON.stringify(toolArguments) },
  }
  return createMessageHandler({ content: null, tool_calls: [toolCall] })
}

export function respondWithStatus(status) {
  return (response) => response.status(status).json({ error: { message: 'Upstream detail' } })
}

/** `handler` sends nothing. `received` resolves to the response, which the test then completes. */
export function createDeferredResponse() {
  const events = new EventEmitter()
  return {
    handler: (response) => events.emit('request', response),
    received: once(events, 'request').then(([response]) => response),
  }
}

/**
 * Serves the OpenAI chat protocol on loopback until the test ends, and sets it as this process's
 * model. Each request goes to the next of `handlers`. Returns the array of received requests.
 */
export async function startModelServer(...handlers) {
  const requests = []
  const server = express()
    .use(express.json({ limit: '5mb' }))
    .post('/v1/chat/completions', ({ headers, body }, response) => {
      const handleRequest = handlers[requests.length]
      requests.push({ headers, body })
      handleRequest(response)
    })
    .listen(0, LOOPBACK_HOST)
  await once(server, 'listening')

  vi.stubEnv('MODEL_BASE_URL', `http://${LOOPBACK_HOST}:${server.address().port}/v1`)
  vi.stubEnv('MODEL_NAME', 'test-model')
  vi.stubEnv('MODEL_API_KEY', '')
  onTestFinished(() => {
    vi.unstubAllEnvs()
    server.closeAllConnections()
    server.close()
  })
  return requests
}
