import { resolveDebugUrls, resolveReleaseUrls } from '../../src/native/adapters/serverUrls';

const PORTAL_URL = 'https://portal.example';

describe('resolveReleaseUrls', () => {
  it('returns HTTPS URLs without a trailing slash', () => {
    expect(resolveReleaseUrls({ API_URL: 'https://example.org/api/', PORTAL_URL })).toEqual({
      apiUrl: 'https://example.org/api',
      portalUrl: 'https://portal.example',
    });
  });

  it.each([undefined, '', 'http://example.org', 'example.org', 'https://', 'https://a b'])(
    'rejects API_URL=%s',
    (API_URL) => {
      expect(() => resolveReleaseUrls({ API_URL, PORTAL_URL })).toThrow(/^API_URL=/);
    },
  );

  it('rejects a missing PORTAL_URL', () => {
    expect(() => resolveReleaseUrls({ API_URL: 'https://example.org' })).toThrow(/^PORTAL_URL=/);
  });
});

describe('resolveDebugUrls', () => {
  it.each([
    ['android', 'http://10.0.2.2:8000'],
    ['ios', 'http://localhost:8000'],
  ] as const)('defaults to the development host on %s', (platform, expectedUrl) => {
    expect(resolveDebugUrls({ API_URL: '' }, platform).apiUrl).toBe(expectedUrl);
  });

  it('prefers a configured HTTP URL', () => {
    const { apiUrl } = resolveDebugUrls({ API_URL: 'http://laptop.local:8000' }, 'ios');

    expect(apiUrl).toBe('http://laptop.local:8000');
  });
});
