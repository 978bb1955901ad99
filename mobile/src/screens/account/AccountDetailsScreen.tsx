import { useMutation } from '@tanstack/react-query';
import { SPACING } from '@vieiro/common/tokens';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DataDeletionRow } from '../../components/account/AccountRows';
import { SessionNotice } from '../../components/account/SessionNotice';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useOpenPortal } from '../../hooks/account/useOpenPortal';
import { useDiarySummary } from '../../hooks/diary/useDiary';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/screenParams';
import { useTheme } from '../../styles/theme';

export function AccountDetailsScreen({ navigation }: ScreenProps<'AccountDetails'>): ReactNode {
  const { t } = useTranslation(['account', 'common', 'diary']);
  const { colors } = useTheme();
  const { auth, dataDeletion } = useRuntime();
  const { current: account, isSessionExpired } = useAppSelector((state) => state.account);
  const summary = useDiarySummary().data;
  const unsyncedCount = summary ? summary.pendingCount + summary.failedCount : 0;
  const syncedDiaryText = summary?.anonymousCount ? 'details.hasAnonymous' : 'details.synced';
  const portal = useOpenPortal('');
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    async mutationFn() {
      await dataDeletion.cancelDeletion();
      await auth.endSession();
    },
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen title={t('details.title')}>
      <Card variant="hero" style={styles.hero}>
        <AppText variant="label" color="onHeroMuted">
          {t('fields.email')}
        </AppText>
        <AppText variant="bodyStrong" color="onHero" maxFontSizeMultiplier={1.3}>
          {account?.email}
        </AppText>
        {summary && (
          <AppText variant="secondary" color="onHeroMuted">
            {unsyncedCount > 0
              ? t('details.unsynced', { count: unsyncedCount })
              : t(syncedDiaryText)}
          </AppText>
        )}
      </Card>
      <SessionNotice />
      {portal.failureText && <Notice tone="danger" text={portal.failureText} />}
      {signOut.isError && <Notice tone="danger" text={t('common:failure.device')} />}
      <ListGroup>
        <ListRow
          role="link"
          Icon={Globe}
          title={t('details.portal')}
          detail={t('details.portalDetail')}
          trailing={<ExternalLink size={20} color={colors.textMuted} />}
          onPress={portal.openPage}
        />
        {!isSessionExpired && (
          <ListRow
            Icon={KeyRound}
            title={t('passwordChange.title')}
            onPress={() => navigation.navigate('PasswordChange')}
          />
        )}
        <ListRow Icon={LogOut} title={t('signOut.action')} onPress={() => setIsConfirming(true)} />
      </ListGroup>
      <DataDeletionRow />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={unsyncedCount > 0}
        title={t('signOut.title')}
        text={
          unsyncedCount > 0 ? t('signOut.unsynced', { count: unsyncedCount }) : t('signOut.text')
        }
        confirmLabel={t('signOut.action')}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { gap: SPACING.xs, paddingVertical: 20 } });
