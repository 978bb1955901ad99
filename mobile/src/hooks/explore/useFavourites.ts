import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { CONTENT_QUERY_KEY } from '../../lib/content/contentUpdater';
import { listFavouriteIds, setFavourite } from '../../offline/favourites';
import { useServices } from '../useServices';

/** Under the content key, because a content update can redirect a favourite. */
const FAVOURITES_QUERY_KEY = [CONTENT_QUERY_KEY, 'favourites'];
const NO_FAVOURITES: string[] = [];

export interface Favourite {
  isFavourite: boolean;
  /** The last change could not be saved. */
  hasFailed: boolean;
  toggleFavourite: () => void;
}

export function useFavouriteIds(): string[] {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: FAVOURITES_QUERY_KEY,
    queryFn: () => listFavouriteIds(database),
  });
  return data ?? NO_FAVOURITES;
}

export function useFavourite(resourceId: string): Favourite {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const isFavourite = useFavouriteIds().includes(resourceId);
  const { mutate, isError } = useMutation({
    mutationFn: () => setFavourite(database, resourceId, !isFavourite),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FAVOURITES_QUERY_KEY }),
  });
  return { isFavourite, hasFailed: isError, toggleFavourite: () => mutate() };
}
