// Writes the OpenAPI document and the types generated from it. With --check, fails if either is stale.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const repositoryDirectory = path.resolve(import.meta.dirname, '../..');
const cliPath = path.join(repositoryDirectory, 'server/.venv/bin/vieiro');

const openApiJson = execFileSync(cliPath, ['export-openapi'], { encoding: 'utf8' });
const typeNodes = await openapiTS(JSON.parse(openApiJson), { defaultNonNullable: false });
const outputs = {
  'server/openapi.json': openApiJson,
  'common/src/api/schema.ts': COMMENT_HEADER + astToString(typeNodes),
};

for (const [relativePath, content] of Object.entries(outputs)) {
  const outputPath = path.join(repositoryDirectory, relativePath);
  if (!process.argv.includes('--check')) {
    writeFileSync(outputPath, content);
  } else if (!existsSync(outputPath) || readFileSync(outputPath, 'utf8') !== content) {
    process.stderr.write(`${relativePath} is stale; run \`npm run generate:api\`.\n`);
    process.exitCode = 1;
  }
}
