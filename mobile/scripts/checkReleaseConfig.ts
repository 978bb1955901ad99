/** Gradle and Xcode run this in mobile/ before a release build. It reads the file they compile in. */
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { resolveReleaseUrls, type BuildVariables } from '../src/native/adapters/serverUrls';

const envFile = process.env.ENVFILE || '.env';

try {
  resolveReleaseUrls(parseEnv(readFileSync(envFile, 'utf8')) as BuildVariables);
} catch (error) {
  // Xcode lists an output line that starts with "error:" as a build error.
  console.error(`error: ${envFile}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
