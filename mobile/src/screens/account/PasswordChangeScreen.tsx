import { useMutation } from '@tanstack/react-query';
import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
  type PasswordChangeForm,
} from '@vieiro/common/accounts/rules';
import { getErrorCode } from '@vieiro/common/api/errors';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/account/PasswordField';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useAccountFailureMessage, useAccountResolver } from '../../hooks/account/useAccountForms';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/screenParams';

export function PasswordChangeScreen({ navigation }: ScreenProps<'PasswordChange'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { auth } = useRuntime();
  const getFailureMessage = useAccountFailureMessage();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: useAccountResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const change = useMutation({
    mutationFn: (passwords: PasswordChangeForm) => auth.api.put('/account/password', passwords),
    onError(error) {
      if (isWrongPassword(error))
        setError('currentPassword', { message: t('errors.wrongPassword') });
    },
  });
  const submit = handleSubmit((passwords) => {
    if (!change.isPending) change.mutate(passwords);
  });

  return (
    <Screen kind="modal" title={t('passwordChange.title')}>
      {change.isSuccess ? (
        <EmptyState
          Icon={KeyRound}
          title={t('passwordChange.doneTitle')}
          text={t('passwordChange.doneText')}
          action={{ label: t('common:actions.continue'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <>
          <PasswordField
            control={control}
            name="currentPassword"
            label={t('fields.currentPassword')}
            autoComplete="current-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('newPassword')}
          />
          <PasswordField
            control={control}
            name="newPassword"
            label={t('fields.newPassword')}
            hint={t('fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            onSubmitEditing={submit}
          />
          {change.isError && !isWrongPassword(change.error) && (
            <Notice tone="danger" text={getFailureMessage(change.error)} />
          )}
          <Button label={t('common:actions.save')} isBusy={change.isPending} onPress={submit} />
        </>
      )}
    </Screen>
  );
}

function isWrongPassword(error: unknown): boolean {
  return getErrorCode(error) === 'invalid_credentials';
}
