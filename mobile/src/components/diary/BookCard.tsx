import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@vieiro/common/tokens';
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAccountId } from '../../hooks/account/useAccountId';
import { useOpenPortal } from '../../hooks/account/useOpenPortal';
import { useDiarySummary } from '../../hooks/diary/useDiary';
import type { DiaryExport } from '../../hooks/diary/useDiaryExport';
import { useFormat } from '../../hooks/format/useFormat';
import { useTheme } from '../../styles/theme';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

export function BookCard({ diaryExport }: { diaryExport: DiaryExport }): ReactNode {
  const { t } = useTranslation('diary');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatDistance } = useFormat();
  const hasAccount = useAccountId() !== null;
  const { entryCount = 0, photoCount = 0, lengthKm = 0 } = useDiarySummary().data ?? {};
  const portal = useOpenPortal('/book');
  const { percent, missingPhotoCount } = diaryExport;
  const figures = [
    t('book.entries', { count: entryCount }),
    photoCount > 0 && t('book.photos', { count: photoCount }),
    lengthKm > 0 && formatDistance(lengthKm, 0),
  ];

  return (
    <View style={styles.section}>
      <ListGroup>
        {hasAccount ? (
          <ListRow
            role="link"
            Icon={BookOpen}
            title={t('book.title')}
            detail={figures.filter(Boolean).join(' · ')}
            trailing={<ExternalLink size={20} color={colors.textMuted} />}
            onPress={portal.openPage}
          />
        ) : (
          <ListRow
            Icon={BookOpen}
            title={t('book.title')}
            detail={t('book.needsAccount')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <ListRow
          Icon={Share}
          title={t('export.title')}
          detail={percent === null ? t('export.detail') : t('export.progress', { percent })}
          trailing={
            percent !== null ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined
          }
          disabled={percent !== null}
          onPress={diaryExport.startExport}
        />
      </ListGroup>
      {portal.failureText && <Notice tone="danger" text={portal.failureText} />}
      {diaryExport.hasFailed && <Notice tone="danger" text={t('export.failed')} />}
      {missingPhotoCount > 0 && (
        <Notice tone="warning" text={t('export.missing', { count: missingPhotoCount })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
