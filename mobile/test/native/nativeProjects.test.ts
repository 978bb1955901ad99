import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@vieiro/common/languages';
import { version } from '../../package.json';

function findMatches(file: string, pattern: RegExp): string[] {
  const text = readFileSync(path.join(__dirname, '../..', file), 'utf8');
  return [...new Set(text.match(pattern))].sort();
}

describe('the native projects', () => {
  it.each(LANGUAGES)('translate every iOS usage text to %s', (language) => {
    const keyPattern = /NS\w+UsageDescription/g;

    expect(findMatches(`ios/Vieiro/${language}.lproj/InfoPlist.strings`, keyPattern)).toEqual(
      findMatches('ios/Vieiro/Info.plist', keyPattern),
    );
  });

  it.each([
    ['android/app/build.gradle', /(?<=versionName ")[^"]+/g],
    ['ios/Vieiro.xcodeproj/project.pbxproj', /(?<=MARKETING_VERSION = )[^;]+/g],
  ])('declare the version of package.json in %s', (file, versionPattern) => {
    expect(findMatches(file, versionPattern)).toEqual([version]);
  });
});
