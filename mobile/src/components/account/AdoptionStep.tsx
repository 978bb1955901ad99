import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiarySummary } from '../../hooks/useDiary';
import { useRuntime } from '../../hooks/useRuntime';
import { adoptAnonymousEntries } from '../../lib/diary/editing';
import type { Account } from '@vieiro/common/accounts/authClient';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { FormIntroduction } from './FormIntroduction';

/** Asks first, because someone else may have written the entries on this phone. */
export function AdoptionStep({
  account,
  onDone,
}: {
  account: Account;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const runtime = useRuntime();
  const count = useDiarySummary().data?.anonymousCount;
  const adoption = useMutation({
    mutationFn: () => adoptAnonymousEntries(runtime, account.id),
    onSuccess: onDone,
  });
  return (
    <>
      <FormIntroduction
        Icon={CloudUpload}
        title={t('adoption.title')}
        text={count ? t('adoption.text', { count, email: account.email }) : ''}
      />
      {adoption.isError && <Notice tone="danger" text={t('common:failure.device')} />}
      <Button
        label={t('adoption.confirm')}
        isBusy={adoption.isPending}
        onPress={() => adoption.mutate()}
      />
      <Button variant="secondary" label={t('adoption.decline')} onPress={onDone} />
    </>
  );
}
