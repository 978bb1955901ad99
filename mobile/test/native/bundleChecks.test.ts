import {
  findNonReleaseSources,
  findUnlinkedPackages,
  listBundledPackages,
} from '../../scripts/bundle/checks';

describe('findNonReleaseSources', () => {
  it('accepts app source, common source, libraries and generated modules', () => {
    const sources = [
      '__prelude__',
      '/repo/mobile/index.js',
      '/repo/mobile/src/App.tsx',
      '/repo/common/src/tokens.ts',
      '/repo/node_modules/joi/dist/joi-browser.min.js',
    ];

    expect(findNonReleaseSources(sources, '/repo')).toEqual([]);
  });

  it.each(['dev/accounts.json', 'mobile/test/fakes.ts', 'common/test/tracks.ts'])(
    'reports %s',
    (file) => {
      expect(findNonReleaseSources([`/repo/${file}`], '/repo')).toEqual([file]);
    },
  );
});

describe('findUnlinkedPackages', () => {
  it('reports a package that is absent or disabled on the platform', () => {
    const dependencies = {
      linked: { platforms: { ios: {} } },
      disabled: { platforms: { ios: null } },
    };

    expect(findUnlinkedPackages(['linked', 'disabled', 'absent'], dependencies, 'ios')).toEqual([
      'disabled',
      'absent',
    ]);
  });
});

describe('listBundledPackages', () => {
  it('attributes a file to the innermost package', () => {
    const packages = listBundledPackages(['/repo/node_modules/a/node_modules/@b/c/lib/index.js']);

    expect([...packages]).toEqual([['@b/c', '/repo/node_modules/a/node_modules/@b/c']]);
  });
});
