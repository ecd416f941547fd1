import { mkdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { fileKeySchema, LIMITS } from '@keyday/shared'
import cors from 'cors'
import express from 'express'

export async function writeStoredFile(
  rootDirectory: string,
  fileKey: string,
  bytes: Uint8Array,
): Promise<void> {
  const filePath = path.join(rootDirectory, fileKey)
  await mkdir(path.dirname(filePath), { recursive: true })
  await writeFile(filePath, bytes)
}

/** Serves GET, PUT and DELETE on `/{fileKey}`. It has no authentication, like the emulators. */
export function createFileServer(rootDirectory: string, webPort: number): express.Express {
  return express()
    .use(cors({ origin: new RegExp(`:${webPort}$`) }))
    .use((request, response, next) => {
      if (fileKeySchema.safeParse(request.path.slice(1)).success) next()
      else response.sendStatus(404)
    })
    .put(
      '/*fileKey',
      express.raw({ type: () => true, limit: LIMITS.fileBytes }),
      async (request, response) => {
        await writeStoredFile(rootDirectory, request.path, request.body as Buffer)
        response.sendStatus(204)
      },
    )
    .delete('/*fileKey', async (request, response) => {
      await rm(path.join(rootDirectory, request.path), { force: true })
      response.sendStatus(204)
    })
    .use(express.static(rootDirectory))
}
