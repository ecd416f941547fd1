import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { build } from 'esbuild'
import sourceManifest from '../apps/functions/package.json' with { type: 'json' }
import { resolveFromRoot } from './paths'

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const

/** Writes a deployable directory. Workspace packages are inlined because npm cannot install them. */
export async function buildFunctions(
  outputDirectory: string,
  entryFile = resolveFromRoot('apps/functions/src/index.ts'),
): Promise<void> {
  await build({
    entryPoints: [entryFile],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
  })
  const manifest = {
    name: 'keyday-functions',
    private: true,
    type: 'commonjs',
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, sourceManifest.dependencies[name]]),
    ),
  }
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2))
}
