// Writes server/openapi.json and, from it, the app's valibot schemas.
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createClient } from '@hey-api/openapi-ts';
import { format, resolveConfig } from 'prettier';

const OPENAPI_PATH = path.resolve('server/openapi.json');
const SCHEMAS_PATH = path.resolve('src/api/generated/schemas.js');
const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.';

function exportOpenApi() {
  return execFileSync(
    path.resolve('server/.venv/bin/python'),
    ['-m', 'zebulab.cli', 'export-openapi'],
    { cwd: 'server', stdio: ['ignore', 'pipe', 'inherit'] },
  );
}

/** The plugin names its output `.ts`, but the content is plain JavaScript. */
async function generateValibotSource() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'zebulab-api-'));
  try {
    await createClient({
      input: OPENAPI_PATH,
      output: { path: outputDirectory, header: HEADER },
      logs: { level: 'silent', file: false },
      parser: { transforms: { readWrite: false } },
      plugins: [{ name: 'valibot', requests: false, responses: false }],
    });
    return await readFile(path.join(outputDirectory, 'valibot.gen.ts'), 'utf8');
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

function buildTypedefs(source) {
  return [...source.matchAll(/^export const v(\w+)/gm)]
    .map(
      ([, name]) => `/** @typedef {v.InferOutput<typeof v${name}>} ${name} */`,
    )
    .join('\n');
}

await writeFile(OPENAPI_PATH, exportOpenApi());
const source = await generateValibotSource();
await mkdir(path.dirname(SCHEMAS_PATH), { recursive: true });
await writeFile(
  SCHEMAS_PATH,
  await format(`${source}\n${buildTypedefs(source)}`, {
    ...(await resolveConfig(SCHEMAS_PATH)),
    parser: 'babel',
  }),
);
console.log('Wrote server/openapi.json and src/api/generated/schemas.js.');
