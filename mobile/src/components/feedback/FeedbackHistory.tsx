import { SPACING } from '@vieiro/common/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOutboxItems } from '../../hooks/live/useOutbox';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { DeliveryBadge } from './DeliveryBadge';

const MAX_SENT_COUNT = 3;

/** The messages that have not arrived, and the latest that have. Newest first. */
export function FeedbackHistory(): ReactNode {
  const { t } = useTranslation('feedback');
  const items = (useOutboxItems().data ?? [])
    .filter((item) => item.kind === 'feedback')
    .reverse()
    .filter(({ state }, index) => state !== 'sent' || index < MAX_SENT_COUNT);
  if (items.length === 0) return null;
  return (
    <ListGroup title={t('form.history')}>
      {items.map(({ id, state, body }) => (
        <View key={id} style={styles.row}>
          <AppText selectable variant="secondary" numberOfLines={state === 'sent' ? 2 : undefined}>
            {body.text}
          </AppText>
          <DeliveryBadge state={state} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, paddingVertical: SPACING.md } });
