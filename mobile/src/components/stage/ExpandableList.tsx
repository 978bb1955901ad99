import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../common/Button';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

interface ExpandableListProps<Item> {
  items: Item[];
  /** Must set a key. */
  renderItem: (item: Item) => ReactNode;
}

/** Shows a few rows and adds more on request, so that a city does not bury the villages. */
export function ExpandableList<Item>({ items, renderItem }: ExpandableListProps<Item>): ReactNode {
  const { t } = useTranslation('walk');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <View>
      {items.slice(0, rowCount).map((item) => renderItem(item))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          Icon={ChevronDown}
          label={t('showMore', { hiddenCount })}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
