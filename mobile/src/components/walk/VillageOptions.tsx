import { shortenTownName } from '@vieiro/common/routes/routeStages';
import type { PathVillage } from '@vieiro/common/walk/path';
import { foldText } from '@vieiro/common/text/foldText';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OptionList } from '../common/OptionList';
import { SearchField } from '../common/SearchField';

interface VillageOptionsProps {
  label: string;
  villages: PathVillage[];
  /** Shown at first; a search or a button reaches the other `villages`. */
  suggestions?: PathVillage[];
  selectedKm?: number;
  /** Defaults to the village's km mark. */
  formatDetail?: (village: PathVillage) => string;
  onSelect: (village: PathVillage) => void;
}

function matchesSearch({ name, aliases }: PathVillage, searchText: string): boolean {
  return [name, ...(aliases ?? [])].some((text) => foldText(text).includes(searchText));
}

/** The choice of one village, for a sheet. */
export function VillageOptions(props: VillageOptionsProps): ReactNode {
  const { label, villages, suggestions, selectedKm, formatDetail, onSelect } = props;
  const { t } = useTranslation('walk');
  const { formatDistance } = useFormat();
  const [query, setQuery] = useState('');
  const searchText = foldText(query);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const isShortList = suggestions !== undefined && !isShowingAll && !searchText;
  const shownVillages = villages.filter((village) =>
    isShortList
      ? suggestions.includes(village) || village.km === selectedKm
      : matchesSearch(village, searchText),
  );
  return (
    <>
      {suggestions && (
        <SearchField
          label={t('villages.search')}
          placeholder={t('villages.search')}
          value={query}
          onChange={setQuery}
        />
      )}
      {shownVillages.length === 0 ? (
        <AppText color="textMuted">{t('villages.noMatch')}</AppText>
      ) : (
        <OptionList
          label={label}
          options={shownVillages.map((village) => ({
            value: String(village.km),
            label: shortenTownName(village.name),
            detail:
              formatDetail?.(village) ??
              t('list.fromStart', { distance: formatDistance(village.km) }),
          }))}
          value={String(selectedKm)}
          onChange={(value) => onSelect(villages.find(({ km }) => String(km) === value)!)}
        />
      )}
      {isShortList && (
        <Button
          variant="link"
          label={t('villages.showAll')}
          onPress={() => setIsShowingAll(true)}
        />
      )}
    </>
  );
}
