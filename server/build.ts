import { openApiDocument } from '@kursiva/core/contract/openApi';
import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import manifest from './package.json' with { type: 'json' };

// Core is TypeScript, which Node cannot import, so it is bundled in. Libraries stay packages.
await build({
  entryPoints: ['src/main.ts', 'src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies),
});

await writeFile('dist/openapi.json', JSON.stringify(openApiDocument(manifest.version), null, 2));
