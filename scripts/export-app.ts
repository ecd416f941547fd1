import { execa } from 'execa'
import { EXPO_ENVIRONMENT } from './expo-environment'

export async function exportApp(projectDirectory: string, cliArguments: string[]): Promise<void> {
  await execa('expo', ['export', ...cliArguments], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    preferLocal: true,
    stdio: 'inherit',
  })
}
