/** Builds and checks the release bundles in mobile/dist/. Requires neither Android's nor Apple's SDK. */
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  findNonReleaseSources,
  findUnlinkedPackages,
  listBundledPackages,
  PLATFORMS,
  type LinkedDependencies,
  type Platform,
} from './checks';

const BYTECODE_BUDGET_BYTES = 4_500_000;

const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
const REPOSITORY_ROOT = path.dirname(MOBILE_DIRECTORY);
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const NODE_MODULES = path.join(REPOSITORY_ROOT, 'node_modules');
const HERMES_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = path.join(NODE_MODULES, 'hermes-compiler/hermesc', HERMES_HOST, 'hermesc');

function getOutputPath(platform: Platform, name: string): string {
  return path.join(OUTPUT_DIRECTORY, platform, name);
}

/** Returns the standard output. On failure, the error carries both output streams. */
async function runCommand(executable: string, args: string[]): Promise<string> {
  const options = { cwd: MOBILE_DIRECTORY, maxBuffer: 64 * 1024 * 1024 };
  return (await promisify(execFile)(executable, args, options)).stdout;
}

function runReactNative(...args: string[]): Promise<string> {
  return runCommand(process.execPath, [path.join(NODE_MODULES, 'react-native/cli.js'), ...args]);
}

function reportCheck(platform: Platform, description: string, violations: string[]): void {
  console.log(`${platform}: ${violations.length === 0 ? 'ok' : 'FAILED'}: ${description}`);
  violations.forEach((violation) => console.log(`  ${violation}`));
  if (violations.length > 0) process.exitCode = 1;
}

/** Uses the options of the Gradle and Xcode release builds, which leave minification to Hermes. */
async function buildBundle(platform: Platform): Promise<void> {
  console.log(`${platform}: bundling`);
  await mkdir(path.join(OUTPUT_DIRECTORY, platform), { recursive: true });
  await runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${getOutputPath(platform, 'index.js')}`,
    `--sourcemap-output=${getOutputPath(platform, 'index.js.map')}`,
    `--assets-dest=${getOutputPath(platform, 'assets')}`,
  );
}

async function checkSources(platform: Platform, dependencies: LinkedDependencies): Promise<void> {
  const sourceMap = await readFile(getOutputPath(platform, 'index.js.map'), 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  reportCheck(
    platform,
    `none of ${sources.length} modules comes from dev/, test/ or another non-release directory`,
    findNonReleaseSources(sources, REPOSITORY_ROOT),
  );

  const nativePackages = [...listBundledPackages(sources)]
    .filter(([, directory]) => existsSync(path.join(directory, 'android')))
    .map(([name]) => name);
  reportCheck(
    platform,
    `all ${nativePackages.length} bundled native libraries are autolinked`,
    findUnlinkedPackages(nativePackages, dependencies, platform),
  );
}

async function checkCodegen(platform: Platform): Promise<void> {
  const directory = getOutputPath(platform, 'codegen');
  await runReactNative('codegen', `--platform=${platform}`, `--outputPath=${directory}`);
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const fileCount = entries.filter((entry) => entry.isFile()).length;
  reportCheck(
    platform,
    `codegen wrote ${fileCount} files`,
    fileCount > 0 ? [] : [`${directory} is empty`],
  );
}

async function checkBytecode(platform: Platform): Promise<void> {
  const bytecodePath = getOutputPath(platform, 'index.hbc');
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  await runCommand(HERMES_COMPILER, [
    ...flags,
    '-out',
    bytecodePath,
    getOutputPath(platform, 'index.js'),
  ]);
  const { size } = await stat(bytecodePath);
  const excessBytes = size - BYTECODE_BUDGET_BYTES;
  reportCheck(
    platform,
    `Hermes bytecode is ${(size / 1e6).toFixed(2)} MB; the budget is ${BYTECODE_BUDGET_BYTES / 1e6} MB`,
    excessBytes > 0 ? [`${excessBytes} bytes over the budget`] : [],
  );
}

async function buildAndCheckBundles(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const config = JSON.parse(await runReactNative('config')) as { dependencies: LinkedDependencies };

  // Metro uses every core, so the platforms take turns; the Hermes compiler uses one core.
  for (const platform of PLATFORMS) {
    await buildBundle(platform);
    await checkSources(platform, config.dependencies);
    await checkCodegen(platform);
  }
  await Promise.all(PLATFORMS.map(checkBytecode));
}

buildAndCheckBundles().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
