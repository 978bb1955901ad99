import { GpxError, type GpxProblem } from './gpxError';
import { readGpx, type GpxLine } from './readGpx';

/** An error loses its class between threads, so a GpxError is sent as its problem. */
export type GpxResponse = { line: GpxLine } | { problem: GpxProblem };

async function buildResponse(file: File): Promise<GpxResponse> {
  try {
    return { line: await readGpx(file) };
  } catch (error) {
    return { problem: error instanceof GpxError ? error.problem : 'damaged' };
  }
}

self.onmessage = async ({ data }: MessageEvent<File>) => postMessage(await buildResponse(data));
