import Phone from 'lucide-react-native/icons/phone';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** Uses neither the database nor navigation, since either may be what failed. */
export function FatalErrorView({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Screen
      footer={
        <Button
          variant="danger"
          Icon={Phone}
          label={t('fatal.call')}
          onPress={() => void links.openUrl('tel:112')}
        />
      }
    >
      <EmptyState
        Icon={Signpost}
        title={t('fatal.title')}
        text={t('fatal.text')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
