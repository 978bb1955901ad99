import { BAR, buildLineResource } from '../../../common/test/walk/fixtures';
import { selectHighlights } from '../../src/utils/mapHighlights';

function buildItem(id: string, km: number, overrides = {}) {
  return { resource: buildLineResource(id, 'stage', km, overrides), km, offsetM: 0 };
}

it('keeps the official hostel where a bar would overlap it', () => {
  const items = [
    buildItem('near-bar', 9, BAR),
    buildItem('hostel', 10, { official: true }),
    buildItem('far-bar', 15, BAR),
  ];
  const highlights = selectHighlights(items, { startKm: 0, endKm: 20 });
  expect(highlights.map(({ resource }) => resource.id)).toEqual(['hostel', 'far-bar']);
});
