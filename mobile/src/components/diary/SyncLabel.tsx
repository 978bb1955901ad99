import { SPACING, type ColorName } from '@vieiro/common/tokens';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import type { SyncState } from '../../utils/diary/entry';
import { AppText } from '../common/AppText';

const STATE_STYLES: Record<SyncState, { Icon: LucideIcon; color: ColorName }> = {
  local: { Icon: Smartphone, color: 'textMuted' },
  pending: { Icon: CloudUpload, color: 'warning' },
  synced: { Icon: CloudCheck, color: 'success' },
  failed: { Icon: CloudAlert, color: 'danger' },
};

export function SyncLabel({ state }: { state: SyncState }): ReactNode {
  const { t } = useTranslation('diary');
  const { colors } = useTheme();
  const { Icon, color } = STATE_STYLES[state];
  return (
    <View style={styles.row}>
      <Icon size={16} color={colors[color]} />
      <AppText variant="caption" color={color} style={styles.label}>
        {t(`state.${state}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { fontWeight: '600' },
});
