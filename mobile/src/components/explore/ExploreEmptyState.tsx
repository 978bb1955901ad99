import Heart from 'lucide-react-native/icons/heart';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavouriteIds } from '../../hooks/explore/useFavourites';
import { EMPTY_SELECTION } from '../../utils/explore/selection';
import { EmptyState } from '../common/EmptyState';
import type { SelectionProps } from './ExploreChips';

export function ExploreEmptyState({ selection: { toggles }, onChange }: SelectionProps): ReactNode {
  const { t } = useTranslation('explore');
  const hasFavourites = useFavouriteIds().length > 0;
  const action = { label: t('empty.showAll'), onPress: () => onChange(EMPTY_SELECTION) };
  if (toggles.includes('favourites') && !hasFavourites) {
    return (
      <EmptyState
        Icon={Heart}
        title={t('empty.favouritesTitle')}
        text={t('empty.favourites')}
        action={action}
      />
    );
  }
  const text = t(toggles.includes('openNow') ? 'empty.openNow' : 'empty.text');
  return <EmptyState Icon={Search} title={t('empty.title')} text={text} action={action} />;
}
