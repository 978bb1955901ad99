import { SPACING } from '@vieiro/common/tokens';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useOpenSettingsAction } from '../../hooks/device/useOpenSettingsAction';
import { usePermission } from '../../hooks/device/usePermission';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { updateSettings } from '../../store/settingsSlice';
import { useTheme } from '../../styles/theme';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('listings');
  const { colors } = useTheme();
  const openSettingsAction = useOpenSettingsAction();
  const dispatch = useAppDispatch();
  const permission = usePermission('notifications');
  const offersAlerts = useAppSelector((state) => state.settings.offersAlerts);

  /** The choice is kept after a refusal, so allowing notifications in the settings is enough. */
  function setAlerts(isEnabled: boolean): void {
    dispatch(updateSettings({ offersAlerts: isEnabled }));
    if (isEnabled) void permission.request();
  }

  return (
    <Screen title={t('alerts.screenTitle')}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.6} style={styles.label}>
            {t('alerts.title')}
          </AppText>
          <Switch
            // The native Switch ignores aria-label.
            accessibilityLabel={t('alerts.title')}
            value={offersAlerts && permission.status === 'granted'}
            onValueChange={setAlerts}
            thumbColor={colors.onHero}
            trackColor={{ true: colors.accent, false: colors.textMuted }}
          />
        </View>
        <AppText variant="secondary" color="textMuted">
          {t('alerts.text')}
        </AppText>
      </Card>
      {permission.status === 'refused' && (
        <Notice
          Icon={BellOff}
          tone="warning"
          text={t('alerts.refused')}
          action={openSettingsAction}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
