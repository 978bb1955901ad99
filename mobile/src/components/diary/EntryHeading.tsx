import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatEntryDate } from '../../hooks/diary/useFormatEntryDate';
import type { DiaryEntry } from '../../utils/diary/entry';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { SyncLabel } from './SyncLabel';

interface EntryHeadingProps {
  entry: DiaryEntry;
  variant: 'heading' | 'title';
}

export function EntryHeading({ entry, variant }: EntryHeadingProps): ReactNode {
  const { t } = useTranslation('diary');
  const formatEntryDate = useFormatEntryDate();
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <AppText variant="label" color="textMuted">
          {formatEntryDate(entry.localDate)}
        </AppText>
        <SyncLabel state={entry.syncState} />
      </View>
      {entry.content.stageName && <AppText variant={variant}>{entry.content.stageName}</AppText>}
      {entry.isConflictCopy && <Badge label={t('conflict.badge')} background="warningSoft" />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
