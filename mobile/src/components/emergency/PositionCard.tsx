import { MINUTE_MS } from '@vieiro/common/time/madrid';
import { SPACING } from '@vieiro/common/tokens';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/device/useCurrentTime';
import type { PositionState } from '../../hooks/device/usePosition';
import { useStableOrigin } from '../../hooks/device/useStableOrigin';
import { useSurroundings } from '../../hooks/explore/useEmergency';
import { useFormat } from '../../hooks/format/useFormat';
import { useServices } from '../../hooks/useServices';
import type { PositionFix } from '../../native/services';
import {
  buildPositionMessage,
  buildPositionSentence,
  STALE_FIX_AGE_MS,
} from '../../utils/emergency/positionReport';
import { formatCoordinates } from '../../utils/formatCoordinates';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { LocationNotice } from '../common/LocationNotice';
import { Notice } from '../common/Notice';

const SECOND_MS = 1000;

function CardTitle(): ReactNode {
  const { t } = useTranslation('emergency');
  return (
    <AppText role="heading" variant="label" color="textMuted">
      {t('position.title')}
    </AppText>
  );
}

function FixReport({ fix }: { fix: PositionFix }): ReactNode {
  const { t } = useTranslation('emergency');
  const { share } = useServices();
  const { formatDuration, formatElevation } = useFormat();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const ageMs = Math.max(0, useCurrentTime(SECOND_MS) - fix.timestampMs);
  const sentence = buildPositionSentence(useSurroundings(useStableOrigin(fix) ?? fix), ageMs);
  const isStale = ageMs >= STALE_FIX_AGE_MS;
  const age =
    ageMs < MINUTE_MS
      ? `${Math.floor(ageMs / SECOND_MS)}\u00A0s`
      : formatDuration(Math.floor(ageMs / MINUTE_MS));

  function sendPosition(): void {
    setHasShareFailed(false);
    share.shareText(buildPositionMessage(sentence, fix)).catch(() => setHasShareFailed(true));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <CardTitle />
        <AppText
          variant={isStale ? 'secondaryStrong' : 'secondary'}
          color={isStale ? 'warning' : 'textMuted'}
        >
          {t('position.age', { age })} · ±{formatElevation(fix.accuracyM)}
        </AppText>
      </View>
      <AppText selectable variant="figure" accessibilityLanguage="es" style={styles.sentence}>
        {sentence}
      </AppText>
      <View style={[styles.row, styles.lastRow]}>
        <AppText selectable variant="figure" style={styles.coordinates}>
          {formatCoordinates(fix)}
        </AppText>
        <Button variant="link" Icon={Share2} label={t('position.send')} onPress={sendPosition} />
      </View>
      {isStale && <Notice tone="warning" text={t('position.stale')} />}
      {hasShareFailed && <Notice tone="danger" text={t('position.sendFailed')} />}
    </Card>
  );
}

/** What to tell the operator: the last known position, or how to get one. */
export function PositionCard({ position }: { position: PositionState }): ReactNode {
  const { t } = useTranslation('emergency');
  if (position.fix) return <FixReport fix={position.fix} />;
  return (
    <Card style={styles.card}>
      <CardTitle />
      <AppText>{t('position.withoutFix')}</AppText>
      <LocationNotice position={position} />
      {position.permission.status === 'requestable' && (
        <Button
          variant="secondary"
          Icon={LocateFixed}
          label={t('position.allow')}
          onPress={() => void position.permission.request()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  lastRow: { marginVertical: -SPACING.sm },
  coordinates: { paddingVertical: SPACING.sm },
  sentence: { lineHeight: 25 },
});
