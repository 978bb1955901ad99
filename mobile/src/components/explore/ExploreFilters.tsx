import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useActiveWalk } from '../../hooks/walk/useActiveWalk';
import { defineStyles, useTheme } from '../../styles/theme';
import { EMPTY_SELECTION, EXPLORE_TOGGLES, toggleItem } from '../../utils/explore/selection';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import type { SelectionProps } from './ExploreChips';
import { TOGGLE_ICONS } from './toggleIcons';

function ToggleList({ selection, onChange }: SelectionProps): ReactNode {
  const { t } = useTranslation('explore');
  const { colors } = useTheme();
  const hasWalk = useActiveWalk() !== null;
  const { toggles } = selection;
  return (
    <ListGroup>
      {EXPLORE_TOGGLES.map((toggle) => {
        const isChecked = toggles.includes(toggle);
        const needsWalk = toggle === 'myRoute' && !hasWalk;
        return (
          <ListRow
            key={toggle}
            role="checkbox"
            aria-checked={isChecked}
            disabled={needsWalk && !isChecked}
            Icon={TOGGLE_ICONS[toggle]}
            title={t(`toggle.${toggle}`)}
            detail={t(needsWalk ? 'filters.noWalk' : `toggleDetail.${toggle}`)}
            onPress={() => onChange({ ...selection, toggles: toggleItem(toggles, toggle) })}
            trailing={
              isChecked ? (
                <SquareCheck size={24} color={colors.accent} />
              ) : (
                <Square size={24} strokeWidth={1.25} color={colors.textMuted} />
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}

/** The filter button and its sheet. A change applies at once. */
export const ExploreFilters = memo(function ExploreFilters({
  selection,
  onChange,
  countText,
}: SelectionProps & { countText: string }): ReactNode {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { query, types, toggles } = selection;
  return (
    <>
      <IconButton
        variant="outlined"
        Icon={SlidersHorizontal}
        color={toggles.length > 0 ? 'onAccent' : 'text'}
        label={t('filters.title')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.button, toggles.length > 0 && styles.activeButton]}
      />
      <Sheet title={t('filters.title')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <ToggleList selection={selection} onChange={onChange} />
        <Button label={t('filters.apply', { countText })} onPress={() => setIsOpen(false)} />
        <Button
          variant="link"
          label={t('filters.clear')}
          disabled={types.length === 0 && toggles.length === 0}
          onPress={() => onChange({ ...EMPTY_SELECTION, query })}
        />
      </Sheet>
    </>
  );
});

const useStyles = defineStyles((colors) => ({
  button: { width: 48, height: 48, backgroundColor: colors.surface },
  activeButton: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
