import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@vieiro/common/tokens';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePendingDeletion } from '../../hooks/account/useDataDeletion';
import {
  useDiarySummary,
  useRetryFailedEntries,
  useUnsavedDraft,
} from '../../hooks/diary/useDiary';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSignedInAccount } from '../../store/accountSlice';
import { AdoptionNotice } from '../account/AdoptionNotice';
import { SessionNotice } from '../account/SessionNotice';
import { Notice } from '../common/Notice';

/** What needs the pilgrim's attention, above the list. */
export function DiaryNotices(): ReactNode {
  const { t } = useTranslation(['diary', 'account', 'common']);
  const navigation = useNavigation();
  const account = useAppSelector(selectSignedInAccount);
  const isSessionExpired = useAppSelector((state) => state.account.isSessionExpired);
  const { failedCount = 0, anonymousCount = 0 } = useDiarySummary().data ?? {};
  const draft = useUnsavedDraft();
  const isDeletionPending = usePendingDeletion()?.step === 'server';
  const retryFailedEntries = useRetryFailedEntries();
  const canAdopt = account !== null && anonymousCount > 0;
  if (!(isDeletionPending || isSessionExpired || draft || failedCount > 0 || canAdopt)) return null;

  return (
    <View style={styles.notices}>
      {isDeletionPending && (
        <Notice
          tone="warning"
          title={t('account:deletion.pending')}
          text={t('account:deletion.server.pendingText')}
          action={{
            label: t('account:deletion.title'),
            onPress: () => navigation.navigate('DataDeletion'),
          }}
        />
      )}
      <SessionNotice />
      {draft && (
        <Notice
          Icon={Pencil}
          text={t('draft.text')}
          action={{
            label: t('draft.resume'),
            onPress: () =>
              navigation.navigate('DiaryEditor', draft.baseContent ? { entryId: draft.id } : {}),
          }}
        />
      )}
      {failedCount > 0 && (
        <Notice
          tone="warning"
          text={t('failed', { count: failedCount })}
          action={{ label: t('retryAll'), onPress: retryFailedEntries }}
        />
      )}
      {canAdopt && (
        <AdoptionNotice account={account} text={t('anonymous', { count: anonymousCount })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.md, marginBottom: SPACING.md } });
