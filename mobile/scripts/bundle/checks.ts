import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The part of the output of `react-native config` that the autolinking check reads. */
export type LinkedDependencies = Record<string, { platforms: Partial<Record<Platform, unknown>> }>;

const RELEASE_SOURCE_PATTERN =
  /^(mobile\/(index\.js$|app\.json$|src\/)|common\/src\/|((mobile|common)\/)?node_modules\/)/;

/** Returns the bundled files, relative to `repositoryRoot`, that are not app source or a library. */
export function findNonReleaseSources(sourcePaths: string[], repositoryRoot: string): string[] {
  return sourcePaths
    .filter((sourcePath) => path.isAbsolute(sourcePath)) // Metro's generated modules have no path.
    .map((sourcePath) => path.relative(repositoryRoot, sourcePath))
    .filter((relativePath) => !RELEASE_SOURCE_PATTERN.test(relativePath));
}

/** Returns the names in `nativePackages` that autolinking omits on `platform`. */
export function findUnlinkedPackages(
  nativePackages: string[],
  dependencies: LinkedDependencies,
  platform: Platform,
): string[] {
  return nativePackages.filter((name) => !dependencies[name]?.platforms[platform]);
}

/** Returns the root directory of each library that has a file in `sourcePaths`, by package name. */
export function listBundledPackages(sourcePaths: string[]): Map<string, string> {
  const directories = new Map<string, string>();
  for (const sourcePath of sourcePaths) {
    const [directory, name] = /^.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath) ?? [];
    if (directory && name) directories.set(name, directory);
  }
  return directories;
}
