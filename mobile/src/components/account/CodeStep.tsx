import { useMutation } from '@tanstack/react-query';
import type { TokenPair } from '@vieiro/common/accounts/authClient';
import { codeSchema } from '@vieiro/common/accounts/rules';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccountFailureMessage, useAccountResolver } from '../../hooks/account/useAccountForms';
import { useRuntime } from '../../hooks/useRuntime';
import { confirmCode, requestCode, type CodeChallenge } from '../../lib/account/accountApi';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { FormIntroduction } from './FormIntroduction';

interface CodeStepProps {
  challenge: CodeChallenge;
  onBack: () => void;
  onAuthenticated: (tokens: TokenPair) => Promise<void>;
}

export function CodeStep({ challenge, onBack, onAuthenticated }: CodeStepProps): ReactNode {
  const { t } = useTranslation('account');
  const { api } = useRuntime();
  const getFailureMessage = useAccountFailureMessage();
  const resolver = useAccountResolver(codeSchema);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { code: '' } });
  const resend = useMutation({ mutationFn: () => requestCode(api, challenge) });
  const confirm = useMutation({
    mutationFn: async (code: string) => onAuthenticated(await confirmCode(api, challenge, code)),
  });
  const error = confirm.error ?? resend.error;

  const submit = handleSubmit(({ code }) => {
    resend.reset();
    if (!confirm.isPending) confirm.mutate(code);
  });

  function resendCode(): void {
    confirm.reset();
    resend.mutate();
  }

  return (
    <>
      <FormIntroduction
        Icon={MailOpen}
        title={t('code.title')}
        text={t(`code.${challenge.purpose}`, { email: challenge.email })}
      />
      <FormField
        autoFocus
        control={control}
        name="code"
        label={t('fields.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.4}
        style={styles.code}
        onSubmitEditing={submit}
      />
      {error && <Notice tone="danger" text={getFailureMessage(error)} />}
      {resend.isSuccess && <Notice tone="success" text={t('code.resent')} />}
      <Button label={t('code.confirm')} isBusy={confirm.isPending} onPress={submit} />
      <Button
        variant="secondary"
        label={t('code.resend')}
        isBusy={resend.isPending}
        onPress={resendCode}
      />
      <Button variant="link" label={t('code.changeEmail')} onPress={onBack} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 26, fontWeight: '600', letterSpacing: 8, textAlign: 'center' },
});
