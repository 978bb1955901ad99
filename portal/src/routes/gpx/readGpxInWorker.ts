import { GpxError } from './gpxError';
import type { GpxResponse } from './gpxWorker';
import type { GpxLine } from './readGpx';

/** Runs readGpx off the main thread, so that a large file does not block the page. */
export function readGpxInWorker(file: File): Promise<GpxLine> {
  const worker = new Worker(new URL('./gpxWorker.ts', import.meta.url), { type: 'module' });
  return new Promise<GpxLine>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<GpxResponse>) =>
      'line' in data ? resolve(data.line) : reject(new GpxError(data.problem));
    worker.onerror = () => reject(new Error('The GPX worker failed to load or run'));
    worker.postMessage(file);
  }).finally(() => worker.terminate());
}
