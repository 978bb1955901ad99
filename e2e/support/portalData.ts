/** Creates the rows and files that the portal's pages work on. */
import { randomUUID } from 'node:crypto';
import type { TestAccount } from './accounts';
import { API_URL } from './stack';

async function putJson({ headers }: TestAccount, path: string, body: object): Promise<void> {
  const response = await fetch(`${API_URL}${path}`, {
    method: 'PUT',
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`PUT ${path}: ${response.status} ${await response.text()}`);
}

/** Returns the route's id. */
export async function savePersonalRoute(
  account: TestAccount,
  name: string,
  stageIds: string[],
  id: string = randomUUID(),
): Promise<string> {
  await putJson(account, `/personal-routes/${id}`, { name, stageIds });
  return id;
}

export function writeDiaryEntry(
  account: TestAccount,
  localDate: string,
  text: string,
): Promise<void> {
  const stage = { stageId: 'french-3', stageName: 'Sarria to Portomarín' };
  return putJson(account, `/diary/${randomUUID()}`, { localDate, text, ...stage });
}

/** A track named "Over the hills" that winds west for 100 points. */
export function buildGpxFile(): { name: string; mimeType: string; buffer: Buffer } {
  const points = Array.from({ length: 100 }, (_, index) => {
    const wave = Math.sin(index / 9);
    const position = `lat="${42.7 + wave * 0.01}" lon="${-7.5 - index * 0.002}"`;
    return `<trkpt ${position}><ele>${500 + wave * 120}</ele></trkpt>`;
  });
  const gpx = `<gpx><trk><name>Over the hills</name><trkseg>${points.join('')}</trkseg></trk></gpx>`;
  return { name: 'hills.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(gpx) };
}
