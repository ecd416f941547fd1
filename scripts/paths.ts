import path from 'node:path'

export function resolveFromRoot(...segments: string[]): string {
  return path.resolve(import.meta.dirname, '..', ...segments)
}
