import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiarySummary } from '../../hooks/diary/useDiary';
import {
  invalidatePersonalRoutes,
  usePersonalRouteSummary,
} from '../../hooks/plan/usePersonalRoutes';
import { useRuntime } from '../../hooks/useRuntime';
import { adoptAnonymousEntries } from '../../lib/diary/editing';
import type { Account } from '@vieiro/common/accounts/authClient';
import { adoptAnonymousRoutes } from '../../offline/personalRoutes';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { FormIntroduction } from './FormIntroduction';

/** Asks first, because someone else may have written the entries and routes on this phone. */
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
  const routeCount = usePersonalRouteSummary()?.anonymousCount;
  const questions = [
    count && t('adoption.text', { count, email: account.email }),
    routeCount && t('routes.adoptionText', { count: routeCount, email: account.email }),
  ];
  const adoption = useMutation({
    mutationFn: async () => {
      await adoptAnonymousEntries(runtime, account.id);
      await adoptAnonymousRoutes(runtime.services.database, account.id);
      void invalidatePersonalRoutes(runtime.queryClient);
    },
    onSuccess: onDone,
  });
  return (
    <>
      <FormIntroduction
        Icon={CloudUpload}
        title={t(routeCount && !count ? 'routes.adoptionTitle' : 'adoption.title')}
        text={questions.filter(Boolean).join('\n\n')}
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
