import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutboxState } from '../../offline/outbox';
import { EmptyState } from '../common/EmptyState';

/** Replaces a form once its message is in the outbox. */
export function SubmissionResult({
  title,
  state,
}: {
  title: string;
  state: OutboxState;
}): ReactNode {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation();
  const isSent = state === 'sent';
  return (
    <EmptyState
      Icon={isSent ? Heart : CloudUpload}
      title={title}
      text={t(isSent ? 'result.sent' : 'result.queued')}
      action={{ label: t('result.done'), onPress: () => navigation.goBack() }}
    />
  );
}
