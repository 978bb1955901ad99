import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutboxState } from '../../offline/outbox';
import { Badge } from '../common/Badge';

const APPEARANCES = {
  queued: { Icon: CloudUpload, background: 'warningSoft', color: 'warning' },
  sent: { Icon: CircleCheck, background: 'accentSoft', color: 'accent' },
  rejected: { Icon: CircleAlert, background: 'dangerSoft', color: 'danger' },
} as const;

export function DeliveryBadge({ state }: { state: OutboxState }): ReactNode {
  const { t } = useTranslation('feedback');
  return <Badge label={t(`state.${state}`)} {...APPEARANCES[state]} />;
}
