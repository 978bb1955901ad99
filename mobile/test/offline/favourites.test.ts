import { listFavouriteIds, setFavourite } from '../../src/offline/favourites';
import { buildResource } from '../support/contentFixtures';
import { createEmptyDatabase } from '../support/fakeServices';
import { installContent } from '../support/installContent';

async function listFavouritesAfterMerge(favouriteIds: string[]) {
  const database = await installContent(await createEmptyDatabase(), {});
  for (const id of favouriteIds) await setFavourite(database, id, true);
  const resources = [buildResource({ id: 'cafe-alba', formerIds: ['bar-alba'] })];
  return listFavouriteIds(await installContent(database, { version: 8, resources }));
}

it('moves a favourite to the resource that it was merged into', async () => {
  expect(await listFavouritesAfterMerge(['bar-alba'])).toEqual(['cafe-alba']);
});

it('keeps one favourite when both merged resources were favourites', async () => {
  expect(await listFavouritesAfterMerge(['bar-alba', 'cafe-alba'])).toEqual(['cafe-alba']);
});

it('keeps the favourite of a resource that the new version lacks', async () => {
  expect(await listFavouritesAfterMerge(['hidden'])).toEqual(['hidden']);
});
