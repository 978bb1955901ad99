import { decodeGeometry } from '@vieiro/common/geo/coordinates';
import { expect, it } from 'vitest';
import { readGpx } from '../src/routes/gpx/readGpx';

function readText(text: string, size = text.length) {
  return readGpx({ size, text: async () => text });
}

function wrapInGpx(content: string): string {
  return `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
}

function buildPoints(tag: string, longitudes: number[], elevationsM: number[] = []): string {
  const buildElevation = (index: number) =>
    index in elevationsM ? `<ele>${elevationsM[index]}</ele>` : '';
  return longitudes
    .map((lng, index) => `<${tag} lat="42.8" lon="${lng}">${buildElevation(index)}</${tag}>`)
    .join('');
}

function buildSegment(longitudes: number[], elevationsM?: number[]): string {
  return `<trkseg>${buildPoints('trkpt', longitudes, elevationsM)}</trkseg>`;
}

async function readLongitudes(text: string): Promise<number[]> {
  return decodeGeometry((await readText(text)).geometry).map(({ lng }) => lng);
}

const TRACK = `<trk><name>Sarria &amp; on</name>${buildSegment([-7.6, -7.59], [400, 500])}</trk>`;
const ROUTE = `<rte>${buildPoints('rtept', [-8.1, -8.2])}</rte>`;

it.each([
  ['a track', wrapInGpx(TRACK), [-7.6, -7.59]],
  ['a route', wrapInGpx(ROUTE), [-8.1, -8.2]],
  ['the track of a file that also has a route', wrapInGpx(ROUTE + TRACK), [-7.6, -7.59]],
  ['a file that starts with a blank line', `\ufeff\n${wrapInGpx(TRACK)}`, [-7.6, -7.59]],
  [
    'several tracks in order',
    wrapInGpx(`${TRACK}<trk>${buildSegment([-7.58, -7.57])}</trk>`),
    [-7.6, -7.59, -7.58, -7.57],
  ],
  [
    'a track without its null positions',
    wrapInGpx(TRACK.replace('</trkseg>', '<trkpt lat="0" lon="0"/></trkseg>')),
    [-7.6, -7.59],
  ],
])('reads %s', async (_description, text, expected) => {
  expect(await readLongitudes(text)).toEqual(expected);
});

it("reads the track's name and climb", async () => {
  expect(await readText(wrapInGpx(TRACK))).toMatchObject({
    name: 'Sarria & on',
    profile: { ascentM: 100, descentM: 0 },
  });
});

it('prefers the title of the file to the name of its track', async () => {
  const metadata =
    '<metadata><name><![CDATA[Día 1]]></name><author><name>Ana</name></author></metadata>';
  expect((await readText(wrapInGpx(metadata + TRACK))).name).toBe('Día 1');
});

it('counts the gaps between segments', async () => {
  const segments = [
    [-7.6, -7.59],
    [-7.59, -7.58],
    [-7.5, -7.49],
  ].map((longitudes) => buildSegment(longitudes));
  expect((await readText(wrapInGpx(`<trk>${segments.join('')}</trk>`))).gapCount).toBe(1);
});

it('counts no climb in GPS noise', async () => {
  const text = wrapInGpx(
    `<trk>${buildSegment([-7.6, -7.59, -7.58, -7.57], [400, 402, 400, 402])}</trk>`,
  );
  expect((await readText(text)).profile?.ascentM).toBe(0);
});

it('has no profile when every elevation is zero', async () => {
  const text = wrapInGpx(`<trk>${buildSegment([-7.6, -7.59], [0, 0])}</trk>`);
  expect((await readText(text)).profile).toBeNull();
});

it('reduces a straight track of 5,001 points to its ends', async () => {
  const longitudes = Array.from({ length: 5001 }, (_, index) => -8 + index / 10_000);
  expect(await readLongitudes(wrapInGpx(`<trk>${buildSegment(longitudes)}</trk>`))).toEqual([
    -8, -7.5,
  ]);
});

it.each([
  ['empty', ' \n'],
  ['notGpx', '<kml><Document/></kml>'],
  ['damaged', wrapInGpx(TRACK).slice(0, -20)],
  ['noLine', wrapInGpx(buildPoints('wpt', [-7.6, -7.59]))],
  ['noLine', wrapInGpx(`<trk>${buildSegment([-7.6, -7.6])}</trk>`)],
])('names the problem %s', async (problem, text) => {
  await expect(readText(text)).rejects.toMatchObject({ problem });
});

it('refuses a file above 25 MB', async () => {
  await expect(readText(wrapInGpx(TRACK), 25_000_001)).rejects.toMatchObject({
    problem: 'tooLarge',
  });
});
