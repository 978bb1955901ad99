import { useMutation } from '@tanstack/react-query';
import { SPACING } from '@vieiro/common/tokens';
import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormIntroduction } from '../../components/account/FormIntroduction';
import { SessionNotice } from '../../components/account/SessionNotice';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { usePendingDeletion } from '../../hooks/account/useDataDeletion';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/screenParams';
import { selectAccount } from '../../store/accountSlice';
import { useTheme } from '../../styles/theme';

const SCOPE_ICONS = { server: Cloud, device: Smartphone };

function ScopeRow({ scope }: { scope: keyof typeof SCOPE_ICONS }): ReactNode {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <IconTile Icon={SCOPE_ICONS[scope]} size={36} color={colors.danger} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t(`deletion.${scope}.title`)}</AppText>
        <AppText variant="secondary" color="textMuted">
          {t(`deletion.${scope}.text`)}
        </AppText>
      </View>
    </View>
  );
}

export function DataDeletionScreen({ navigation }: ScreenProps<'DataDeletion'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { dataDeletion } = useRuntime();
  const hasAccount = useAppSelector(selectAccount) !== null;
  const pendingDeletion = usePendingDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasSeenPending, setHasSeenPending] = useState(false);
  if (pendingDeletion && !hasSeenPending) setHasSeenPending(true);
  const deletion = useMutation({ mutationFn: () => dataDeletion.deleteData() });
  const cancellation = useMutation({
    mutationFn: () => dataDeletion.cancelDeletion(),
    onSuccess: () => navigation.goBack(),
  });

  // The request can also complete in the background, when the connection returns.
  if (deletion.isSuccess || (hasSeenPending && !pendingDeletion && !hasAccount)) {
    return (
      <Screen title={t('deletion.title')}>
        <EmptyState
          Icon={Check}
          title={t('deletion.doneTitle')}
          text={t('deletion.doneText')}
          action={{ label: t('common:actions.continue'), onPress: () => navigation.popToTop() }}
        />
      </Screen>
    );
  }

  const waitingStep = deletion.isPending ? undefined : pendingDeletion?.step;
  return (
    <Screen title={t('deletion.title')}>
      {waitingStep ? (
        <Notice
          tone="warning"
          title={t(`deletion.${waitingStep}.pendingTitle`)}
          text={t(`deletion.${waitingStep}.pendingText`)}
        />
      ) : (
        <FormIntroduction
          isDanger
          Icon={Trash}
          title={t('deletion.heading')}
          text={t('deletion.text')}
        />
      )}
      <SessionNotice />
      <ListGroup>
        {hasAccount && <ScopeRow scope="server" />}
        <ScopeRow scope="device" />
      </ListGroup>
      {deletion.isError && !pendingDeletion && cancellation.isIdle && (
        <Notice tone="danger" text={t('common:failure.device')} />
      )}
      <Button
        variant="danger"
        label={waitingStep ? t('common:actions.retry') : t('deletion.action')}
        isBusy={deletion.isPending}
        onPress={() => (waitingStep ? deletion.mutate() : setIsConfirming(true))}
      />
      {waitingStep === 'server' && (
        <Button
          variant="secondary"
          label={t('deletion.cancel')}
          isBusy={cancellation.isPending}
          onPress={() => cancellation.mutate()}
        />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('deletion.confirmTitle')}
        text={t(hasAccount ? 'deletion.server.confirmText' : 'deletion.device.confirmText')}
        confirmLabel={t('deletion.confirm')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
});
