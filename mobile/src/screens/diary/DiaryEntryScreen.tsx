import { useIsFocused } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { FallbackScreen } from '../../components/common/FallbackScreen';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { EntryHeading } from '../../components/diary/EntryHeading';
import { EntryPhotoList } from '../../components/diary/EntryPhotoList';
import { RetryButton } from '../../components/diary/RetryButton';
import { useDiaryEntry } from '../../hooks/diary/useDiary';
import type { ScreenProps } from '../../navigation/screenParams';
import { formatCoordinates } from '../../utils/formatCoordinates';

export function DiaryEntryScreen({ navigation, route }: ScreenProps<'DiaryEntry'>): ReactNode {
  const { t } = useTranslation('diary');
  const { entryId } = route.params;
  const query = useDiaryEntry(entryId);
  const entry = query.data;
  const shouldClose = useIsFocused() && entry === null;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  if (entry === null) return <Screen title="" />;
  if (!entry) return <FallbackScreen query={query} />;
  const { text, photoIds, lat, lng } = entry.content;
  return (
    <Screen
      title=""
      footer={
        <Button
          Icon={Pencil}
          label={t('edit')}
          onPress={() => navigation.navigate('DiaryEditor', { entryId })}
        />
      }
    >
      <EntryHeading entry={entry} variant="title" />
      {entry.isConflictCopy && <Notice text={t('conflict.text')} />}
      {entry.syncState === 'failed' && <RetryButton />}
      {text.trim() !== '' && (
        <AppText selectable style={styles.text}>
          {text.trim()}
        </AppText>
      )}
      {photoIds.length > 0 && <EntryPhotoList photoIds={photoIds} />}
      {lat !== null && lng !== null && (
        <Badge Icon={MapPin} label={formatCoordinates({ lat, lng })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 17, lineHeight: 26 } });
