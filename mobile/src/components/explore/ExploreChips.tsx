import { adaptColor } from '@vieiro/common/tokens';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResourceCategories } from '../../hooks/explore/useExplore';
import { useTheme } from '../../styles/theme';
import type { ExploreType } from '../../utils/explore/listing';
import {
  EXPLORE_TOGGLES,
  toggleCategory,
  toggleItem,
  toggleType,
  type ExploreSelection,
} from '../../utils/explore/selection';
import { Chip, ChipRow } from '../common/Chip';
import { CATEGORY_ICONS, TYPE_STYLES } from '../resource/resourceStyle';
import { TOGGLE_ICONS } from './toggleIcons';

const EXPLORE_TYPES = Object.keys(TYPE_STYLES) as ExploreType[];

export interface SelectionProps {
  selection: ExploreSelection;
  onChange: (selection: ExploreSelection) => void;
}

/** A row of types and, once something is chosen, a row that narrows them. */
export const ExploreChips = memo(function ExploreChips({
  selection,
  onChange,
}: SelectionProps): ReactNode {
  const { t } = useTranslation(['resource', 'explore']);
  const { scheme } = useTheme();
  const allCategories = useResourceCategories(selection.types.length > 0);
  const categories = selection.types.flatMap((type) =>
    allCategories.filter((entry) => entry.type === type),
  );
  const toggles = EXPLORE_TOGGLES.filter(
    (toggle) =>
      selection.toggles.includes(toggle) || (toggle === 'openNow' && categories.length > 0),
  );
  return (
    <>
      <ChipRow>
        {EXPLORE_TYPES.map((type) => (
          <Chip
            key={type}
            Icon={TYPE_STYLES[type].Icon}
            iconColor={adaptColor(TYPE_STYLES[type].color, scheme)}
            label={t(`type.${type}`)}
            isSelected={selection.types.includes(type)}
            onPress={() => onChange(toggleType(selection, type))}
          />
        ))}
      </ChipRow>
      {toggles.length > 0 && (
        <ChipRow>
          {toggles.map((toggle) => (
            <Chip
              key={toggle}
              Icon={TOGGLE_ICONS[toggle]}
              label={t(`explore:toggle.${toggle}`)}
              isSelected={selection.toggles.includes(toggle)}
              onPress={() =>
                onChange({ ...selection, toggles: toggleItem(selection.toggles, toggle) })
              }
            />
          ))}
          {categories.map((entry) => (
            <Chip
              key={entry.category}
              Icon={CATEGORY_ICONS[entry.category]}
              iconColor={adaptColor(TYPE_STYLES[entry.type].color, scheme)}
              label={t(`category.${entry.category}`)}
              isSelected={selection.categories.some(({ category }) => category === entry.category)}
              onPress={() => onChange(toggleCategory(selection, entry))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
});
