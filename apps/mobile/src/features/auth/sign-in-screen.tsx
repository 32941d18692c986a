import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, signInRequestSchema } from '@site-inspection/domain/api/auth';
import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { Button, TextButton } from '../../ui/button';
import { ErrorText, FormField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useRuntime } from '../shell/runtime-context';
import { AuthPage } from './auth-page';
import { type SignInPurpose, useAuthRequests } from './auth-requests';
import { CodeSheet } from './code-sheet';
import { EmailField } from './email-field';

const PASSWORD_MESSAGES = { rate_limited: 'Too many attempts. Wait 15 minutes, or get a sign-in link by e-mail.' };

type SignInMethod = 'password' | SignInPurpose;

export function SignInScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string }>();
  const { signIn, requestCode } = useAuthRequests();
  const expiredUser = useStore(useRuntime().sessions.store, ({ session, isExpired }) =>
    isExpired ? session?.user : undefined,
  );
  const [lastMethod, setLastMethod] = useState<SignInMethod>('password');
  const [sentCode, setSentCode] = useState<{ purpose: SignInPurpose; email: string } | null>(null);
  const { control, handleSubmit, trigger, getValues, setFocus, clearErrors } = useForm({
    resolver: zodResolver(signInRequestSchema),
    values: { email: params.email ?? expiredUser?.email ?? '', password: '' },
  });

  async function sendCode(purpose: SignInPurpose): Promise<void> {
    clearErrors('password');
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(getValues('email'));
    await requestCode(purpose, email);
    setSentCode({ purpose, email });
  }

  const submission = useAction(
    (method: SignInMethod) => {
      setLastMethod(method);
      return method === 'password' ? handleSubmit(signIn)() : sendCode(method);
    },
    { errorDisplay: 'inline', messages: lastMethod === 'password' ? PASSWORD_MESSAGES : undefined },
  );

  function openSignUp(): void {
    router.navigate({ pathname: '/sign-up', params: { email: getValues('email') } });
  }

  const isPasswordWrong = submission.errorCode === 'invalid_credentials';
  return (
    <AuthPage
      title={expiredUser ? 'Sign in again' : 'Sign in'}
      subtitle={
        expiredUser
          ? 'Your work is saved on this phone. It syncs as soon as you sign in.'
          : 'Photos, issues and measurements from every site visit, in one place.'
      }
      hasBackButton={expiredUser !== undefined}
      alternative={expiredUser ? undefined : { question: 'New here?', label: 'Create an account', onPress: openSignUp }}
    >
      <EmailField control={control} name="email" textContentType="username" onNext={() => setFocus('password')} />
      <FormField
        control={control}
        name="password"
        label="Password"
        labelAction={<TextButton label="Forgot it?" onPress={() => submission.run('reset_password')} />}
        error={isPasswordWrong ? submission.errorMessage : null}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submission.run('password')}
      />
      {!isPasswordWrong && <ErrorText message={submission.errorMessage} />}
      <Button
        label="Sign in"
        isBusy={submission.isRunning && lastMethod === 'password'}
        onPress={() => submission.run('password')}
      />
      <Button
        label="E-mail me a sign-in link"
        icon={Mail}
        variant="secondary"
        isBusy={submission.isRunning && lastMethod !== 'password'}
        onPress={() => submission.run('sign_in')}
      />
      {sentCode && (
        <CodeSheet
          email={sentCode.email}
          requiresAccount={sentCode.purpose === 'reset_password'}
          onResend={() => requestCode(sentCode.purpose, sentCode.email)}
          onClose={() => setSentCode(null)}
        />
      )}
    </AuthPage>
  );
}
