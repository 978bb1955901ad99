import { RADIUS } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PositionFocus } from '../../hooks/device/usePositionFocus';
import { FLOATING_SHADOW } from '../../styles/theme';
import { LocationNotice } from '../common/LocationNotice';
import { Sheet } from '../common/Sheet';

type PositionRequestNoticeProps = Pick<PositionFocus, 'position' | 'cancelRequest'>;

/** Says why "Show my position" has no result. A failure needs more room than a small map has. */
export function PositionRequestNotice({
  position,
  cancelRequest,
}: PositionRequestNoticeProps): ReactNode {
  const { t } = useTranslation('guide');
  const { fix, hasFailed, permission } = position;
  if (permission.status === 'refused' || (hasFailed && !fix)) {
    return (
      <Sheet isVisible title={t('map.showPosition')} onClose={cancelRequest}>
        <LocationNotice position={position} />
      </Sheet>
    );
  }
  if (fix || permission.status !== 'granted') return null;
  return (
    <View style={styles.floating}>
      <LocationNotice position={position} />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
});
