import { mergeRouteTowns } from '../../src/utils/routeMapLayers';

function buildStageEnd(name: string, ringColor: string) {
  return { name, ringColor, lat: 42.8, lng: -8.5 };
}

const TOWNS_BY_ROUTE = [
  [buildStageEnd('Sarria', 'red'), buildStageEnd('Santiago', 'red')],
  [buildStageEnd('Outeiro', 'brown'), buildStageEnd('Santiago', 'brown')],
];

it('lists a town of several routes before the others', () => {
  const names = mergeRouteTowns(TOWNS_BY_ROUTE).map(({ name }) => name);
  expect(names).toEqual(['Santiago', 'Sarria', 'Outeiro']);
});

it('gives a shared town the colour of its first route', () => {
  expect(mergeRouteTowns(TOWNS_BY_ROUTE)[0]?.ringColor).toBe('red');
});
