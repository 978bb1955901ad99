import type { ContentPackage } from '@vieiro/common/api/types';
import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { FakeHandler } from './fakeHttp';

export function compressPackage(content: ContentPackage): Uint8Array {
  return new Uint8Array(gzipSync(JSON.stringify(content)));
}

/** Serves `content` as the published version, with the Range and If-Range rules of the API. */
export function serveContent(
  content: ContentPackage,
  bytes = compressPackage(content),
): FakeHandler {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const { version, schemaVersion, publishedAt } = content;
  return ({ url, headers }) => {
    if (url === '/content/version') {
      return { data: { version, schemaVersion, publishedAt, sha256, sizeBytes: bytes.length } };
    }
    if (url === '/content/package') {
      const etag = `"${sha256}"`;
      if (headers['If-Range'] !== etag) return { data: bytes.slice().buffer, headers: { etag } };
      const [startByte, endByte] = headers.Range.replace('bytes=', '').split('-').map(Number);
      return { status: 206, data: bytes.slice(startByte, endByte + 1).buffer, headers: { etag } };
    }
    if (url === '/content/routes') return { data: { ...content, stages: [], resources: [] } };
    if (url?.startsWith('/content/routes/')) {
      return { data: { ...content, routes: [], resources: [] } };
    }
    return undefined;
  };
}
