import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
  type PasswordChangeForm,
} from '@vieiro/common/accounts/rules';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../api/client';
import { ApiError } from '../api/errors';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { TextField } from '../components/Field';
import { ErrorNotice, Notice } from '../components/Notice';
import { useRuleMessage } from './accountMessages';

export function PasswordCard(): ReactNode {
  const { t } = useTranslation('account');
  const describeRule = useRuleMessage();
  const { register, handleSubmit, reset, formState } = useForm<PasswordChangeForm>({
    resolver: joiResolver(passwordChangeSchema),
  });
  const change = useMutation({
    mutationFn: (body: PasswordChangeForm) => api.PUT('/account/password', { body }),
    onSuccess: () => reset(),
  });
  const isPasswordWrong =
    change.error instanceof ApiError && change.error.code === 'invalid_credentials';
  return (
    <Card title={t('change.title')}>
      <form className="stack" noValidate onSubmit={handleSubmit((values) => change.mutate(values))}>
        <TextField
          label={t('change.current')}
          type="password"
          autoComplete="current-password"
          error={
            isPasswordWrong ? t('change.wrong') : describeRule(formState.errors.currentPassword)
          }
          {...register('currentPassword')}
        />
        <TextField
          label={t('newPassword')}
          type="password"
          autoComplete="new-password"
          hint={t('passwordHint', { length: MIN_PASSWORD_LENGTH })}
          error={describeRule(formState.errors.newPassword)}
          {...register('newPassword')}
        />
        {!isPasswordWrong && <ErrorNotice error={change.error} />}
        {change.isSuccess && <Notice tone="success">{t('change.done')}</Notice>}
        <Button type="submit" isBusy={change.isPending}>
          {t('change.title')}
        </Button>
      </form>
    </Card>
  );
}
