import { availableParallelism } from 'node:os'
import { execa } from 'execa'
import { EXPO_ENVIRONMENT } from './expo-environment'

const MAX_WORKER_COUNT = 8

export async function exportApp(projectDirectory: string, cliArguments: string[]): Promise<void> {
  // Metro's default is a single worker on two cores.
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT)
  await execa('expo', ['export', '--max-workers', String(workerCount), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    preferLocal: true,
    stdio: 'inherit',
  })
}
