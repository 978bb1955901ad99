import { buildStageWalk } from '../../src/walk/days';
import { buildGpx, buildGpxFileName } from '../../src/walk/gpx';
import { buildLineStage } from './fixtures';

const STAGES = [
  buildLineStage('first', { Sarria: 0, Portomarín: 20 }, { elevationsM: [450, 350] }),
  buildLineStage('second', { Portomarín: 20, Palas: 45 }, { elevationsM: [] }),
];

function exportWalk(name: string, isReversed = false): string {
  const { days } = buildStageWalk(STAGES, isReversed);
  return buildGpx({
    name,
    days,
    formatDayName: (day) => day.toName,
    credits: ['CC BY 4.0 FEAACS'],
  });
}

it('writes a track for each day', () => {
  expect(exportWalk('Plan').match(/<trk>.*/g)).toEqual([
    '<trk><name>Portomarín</name>',
    '<trk><name>Palas</name>',
  ]);
});

it('writes the points in walking order, with the elevations that are known', () => {
  expect(exportWalk('Plan', true).match(/<trkpt.*/g)).toEqual([
    '<trkpt lat="42.90469" lon="-7.90000"></trkpt>',
    '<trkpt lat="42.67986" lon="-7.90000"></trkpt>',
    '<trkpt lat="42.67986" lon="-7.90000"><ele>350</ele></trkpt>',
    '<trkpt lat="42.50000" lon="-7.90000"><ele>450</ele></trkpt>',
  ]);
});

it('keeps markup and control characters in a name as text', () => {
  expect(exportWalk('Ana & <b>\u0000🙂')).toContain('<name>Ana &amp; &lt;b&gt; 🙂</name>');
});

it('credits the source of the tracks', () => {
  expect(exportWalk('Plan')).toContain('<author><name>CC BY 4.0 FEAACS</name></author>');
});

it.each([
  ['Sarria to Portomarín', 'Sarria-to-Portomarin.gpx'],
  ['../../May/June', 'May-June.gpx'],
  ['🙂', 'route.gpx'],
])('names the file of "%s" %s', (name, expectedFileName) => {
  expect(buildGpxFileName(name)).toBe(expectedFileName);
});
