import { useIsFocused } from '@react-navigation/native';
import { adaptColor, SPACING } from '@vieiro/common/tokens';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BrandMark } from '../../components/common/BrandMark';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SosButton } from '../../components/common/SosButton';
import { DownloadProgress } from '../../components/content/DownloadProgress';
import { UpdateFailureNotice } from '../../components/content/UpdateFailureNotice';
import { GaliciaSketch } from '../../components/map/GaliciaSketch';
import { ROUTE_SKETCH_LINES } from '../../components/map/routeSketchLines';
import { useHasLargeText } from '../../hooks/device/useHasLargeText';
import { useNetworkState } from '../../hooks/device/useNetworkState';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { updateSettings } from '../../store/settingsSlice';
import { useTheme } from '../../styles/theme';

export function ContentDownloadScreen(): ReactNode {
  const { t } = useTranslation(['content', 'common']);
  const { contentUpdater } = useRuntime();
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  const { isConnected } = useNetworkState();
  const { phase, receivedBytes } = useAppSelector((state) => state.contentUpdate);
  const { scheme } = useTheme();
  const sketchLines = useMemo(
    () => ROUTE_SKETCH_LINES.map((line) => ({ ...line, color: adaptColor(line.color, scheme) })),
    [scheme],
  );
  const hasLargeText = useHasLargeText();
  const isFocused = useIsFocused();
  const hasFailed = phase === 'failed';

  // Starts on arrival and resumes when the connection returns.
  useEffect(() => {
    void contentUpdater.update();
  }, [contentUpdater, isConnected]);

  // Leaving while Emergency is open would give its close button no screen to return to.
  useEffect(() => {
    if (phase === 'upToDate' && isFocused) dispatch(updateSettings({ isOnboarded: true }));
  }, [dispatch, isFocused, phase]);

  function skipDownload(): void {
    contentUpdater.cancel();
    dispatch(updateSettings({ isOnboarded: true }));
  }

  // With large text it swaps places with the sketch, since below the texts it would be out of view.
  const status = (
    <>
      {(!hasFailed || receivedBytes > 0) && <DownloadProgress />}
      <UpdateFailureNotice />
    </>
  );
  const sketch = (
    <View style={styles.sketch}>
      <GaliciaSketch
        lines={sketchLines}
        size={Math.min(width - 56, height * (hasFailed || hasLargeText ? 0.28 : 0.38))}
      />
    </View>
  );
  return (
    <Screen
      footer={
        <>
          {hasFailed && (
            <Button
              label={t('common:actions.retry')}
              onPress={() => void contentUpdater.update()}
            />
          )}
          <Button variant="link" label={t('download.skip')} onPress={skipDownload} />
        </>
      }
    >
      <SosButton style={styles.sosButton} />
      <View style={styles.content}>
        <BrandMark />
        {hasLargeText ? status : sketch}
        <View style={styles.texts}>
          <AppText role="heading" variant="title" isCentered>
            {t('download.title')}
          </AppText>
          <AppText color="textMuted" isCentered>
            {t('download.body')}
          </AppText>
        </View>
        {hasLargeText ? !hasFailed && sketch : status}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sosButton: { alignSelf: 'flex-end', marginBottom: -SPACING.lg },
  content: { gap: 20 },
  sketch: { alignItems: 'center' },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
