import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useRetryFailedEntries } from '../../hooks/diary/useDiary';
import { Button } from '../common/Button';

export function RetryButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const retryFailedEntries = useRetryFailedEntries();
  return (
    <Button
      variant="secondary"
      label={t('actions.retry')}
      style={style}
      onPress={retryFailedEntries}
    />
  );
}
