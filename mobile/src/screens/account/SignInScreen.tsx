import type { Account, TokenPair } from '@vieiro/common/accounts/authClient';
import { useState, type ReactNode } from 'react';
import { AdoptionStep } from '../../components/account/AdoptionStep';
import { CodeStep } from '../../components/account/CodeStep';
import { CredentialsStep, type CredentialsMode } from '../../components/account/CredentialsStep';
import { Screen } from '../../components/common/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import type { CodeChallenge } from '../../lib/account/accountApi';
import type { ScreenProps } from '../../navigation/screenParams';
import { getDiarySummary } from '../../offline/diaryEntries';
import { getPersonalRouteSummary } from '../../offline/personalRoutes';
import { selectAccount } from '../../store/accountSlice';

/** The steps are state rather than routes, so that no password enters the navigation state. */
type Step =
  | { kind: 'credentials'; mode: CredentialsMode; email: string; password: string }
  | { kind: 'code'; challenge: CodeChallenge }
  | { kind: 'adoption'; account: Account };

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { auth, services } = useRuntime();
  const knownEmail = useAppSelector(selectAccount)?.email ?? '';
  const [step, setStep] = useState<Step>({
    kind: 'credentials',
    mode: 'signIn',
    email: knownEmail,
    password: '',
  });

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function completeSignIn(tokens: TokenPair): Promise<void> {
    await auth.startSession(tokens);
    const diary = await getDiarySummary(services.database, null);
    const routes = await getPersonalRouteSummary(services.database, null);
    if (diary.anonymousCount + routes.anonymousCount > 0)
      setStep({ kind: 'adoption', account: tokens.account });
    else closeScreen();
  }

  function returnToCredentials({ purpose, email, password }: CodeChallenge): void {
    setStep({ kind: 'credentials', mode: purpose, email, password });
  }

  return (
    <Screen kind="modal" title="">
      {step.kind === 'credentials' && (
        <CredentialsStep
          key={step.mode}
          mode={step.mode}
          defaultValues={{ email: step.email, password: step.password }}
          onChangeMode={(mode, email) => setStep({ ...step, mode, email, password: '' })}
          onCodeSent={(challenge) => setStep({ kind: 'code', challenge })}
          onAuthenticated={completeSignIn}
        />
      )}
      {step.kind === 'code' && (
        <CodeStep
          challenge={step.challenge}
          onBack={() => returnToCredentials(step.challenge)}
          onAuthenticated={completeSignIn}
        />
      )}
      {step.kind === 'adoption' && <AdoptionStep account={step.account} onDone={closeScreen} />}
    </Screen>
  );
}
