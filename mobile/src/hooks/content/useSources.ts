import type { Source } from '@vieiro/common/api/types';
import { getContentList } from '../../offline/contentLists';
import { BUNDLED_CONTENT } from '../../offline/emergencyContacts';
import { listPhotoCredits } from '../../offline/photoCredits';
import { useContentQuery } from './useContentQuery';

/** The guide's sources, or those of the bundled health centres while it has no content. */
export function useSources(): Source[] {
  const { data } = useContentQuery({
    key: ['sources'],
    sections: ['routes'],
    read: (database) => getContentList(database, 'sources'),
  });
  return data ?? BUNDLED_CONTENT.sources;
}

export function usePhotoCredits(): string[] {
  return (
    useContentQuery({ key: ['photoCredits'], sections: [], read: listPhotoCredits }).data ?? []
  );
}
