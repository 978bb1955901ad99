import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@vieiro/common/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DiaryEntry } from '../../utils/diary/entry';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { EntryHeading } from './EntryHeading';
import { PhotoStrip } from './PhotoStrip';
import { RetryButton } from './RetryButton';

/** More than three lines hold on any screen; the rest would only be measured and read aloud. */
const EXCERPT_LENGTH = 400;

export const DiaryListItem = memo(function DiaryListItem({
  entry,
}: {
  entry: DiaryEntry;
}): ReactNode {
  const navigation = useNavigation();
  const { text, photoIds } = entry.content;
  const excerpt = Array.from(text.trim().replace(/\s+/g, ' ')).slice(0, EXCERPT_LENGTH).join('');
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('DiaryEntry', { entryId: entry.id })}>
        {photoIds.length > 0 && <PhotoStrip photoIds={photoIds} />}
        <View style={styles.body}>
          <EntryHeading entry={entry} variant="heading" />
          {excerpt !== '' && <AppText numberOfLines={3}>{excerpt}</AppText>}
        </View>
      </Touchable>
      {entry.syncState === 'failed' && <RetryButton style={styles.retry} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  retry: { marginHorizontal: 14, marginBottom: 14 },
});
