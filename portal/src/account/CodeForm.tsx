import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { codeSchema } from '@vieiro/common/accounts/rules';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { TextField } from '../components/Field';
import { Notice } from '../components/Notice';
import { AccountErrorNotice, useRuleMessage } from './accountMessages';

interface CodeFormProps {
  confirmCode: (code: string) => Promise<void>;
  resendCode: () => Promise<void>;
}

export function CodeForm({ confirmCode, resendCode }: CodeFormProps): ReactNode {
  const { t } = useTranslation('account');
  const describeRule = useRuleMessage();
  const { register, handleSubmit, formState } = useForm<{ code: string }>({
    resolver: joiResolver(codeSchema),
  });
  const resend = useMutation({ mutationFn: resendCode, onMutate: (): void => confirm.reset() });
  const confirm = useMutation({ mutationFn: confirmCode, onMutate: (): void => resend.reset() });
  return (
    <Card>
      <form
        className="stack"
        noValidate
        onSubmit={handleSubmit(({ code }) => confirm.mutate(code))}
      >
        <TextField
          label={t('code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          error={describeRule(formState.errors.code)}
          {...register('code')}
        />
        <AccountErrorNotice error={confirm.error ?? resend.error} />
        {resend.isSuccess && <Notice tone="success">{t('code.resent')}</Notice>}
        <Button type="submit" isBusy={confirm.isPending}>
          {t('code.confirm')}
        </Button>
      </form>
      <Button variant="quiet" isBusy={resend.isPending} onClick={() => resend.mutate()}>
        {t('code.resend')}
      </Button>
    </Card>
  );
}
