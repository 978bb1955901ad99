import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/format/useFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

export function DownloadProgress(): ReactNode {
  const { t } = useTranslation('content');
  const { formatSize } = useFormat();
  const { phase, receivedBytes, totalBytes } = useAppSelector((state) => state.contentUpdate);
  const percent = totalBytes > 0 ? Math.floor((receivedBytes / totalBytes) * 100) : 0;

  function describeProgress(): string {
    if (phase === 'installing') return t('download.installing');
    if (totalBytes === 0) return t('download.checking');
    return t('download.progress', {
      received: formatSize(receivedBytes),
      total: formatSize(totalBytes),
    });
  }

  return (
    <View style={styles.container}>
      <ProgressBar percent={percent} label={t('download.label')} />
      <View style={styles.captions}>
        <AppText variant="secondary" color="textMuted">
          {describeProgress()}
        </AppText>
        <AppText variant="secondary" color="textMuted" style={styles.percent}>
          {percent}%
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  captions: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  percent: { flexShrink: 0 },
});
