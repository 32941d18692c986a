import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema, signInRequestSchema } from '@site-inspection/domain/api/auth';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { Button, TextButton } from '../../ui/button';
import { ErrorText, FormField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useRuntime } from '../shell/runtime-context';
import { AuthPage, EMAIL_INPUT_PROPS } from './auth-page';
import { type SignInPurpose, useAuthRequests } from './auth-requests';
import { CodeSheet } from './code-sheet';

export function SignInScreen(): ReactNode {
  const { signIn, requestCode } = useAuthRequests();
  const expiredUser = useStore(useRuntime().sessions.store, ({ session, isExpired }) =>
    isExpired ? session?.user : undefined,
  );
  const [sentCode, setSentCode] = useState<{ purpose: SignInPurpose; email: string } | null>(null);
  const { control, handleSubmit, trigger, getValues, setFocus, clearErrors } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
  });

  const submission = useAction(() => handleSubmit(signIn)(), { errorDisplay: 'inline' });
  const mailing = useAction(
    async (purpose: SignInPurpose) => {
      clearErrors('password');
      if (!(await trigger('email', { shouldFocus: true }))) return;
      const email = emailSchema.parse(getValues('email'));
      await requestCode(purpose, email);
      setSentCode({ purpose, email });
    },
    { errorDisplay: 'inline' },
  );

  return (
    <AuthPage
      title={expiredUser ? 'Sign in again' : 'Sign in'}
      subtitle={
        expiredUser
          ? 'Your work is saved on this phone. It syncs as soon as you sign in.'
          : 'Photos, issues and measurements from every site visit, in one place.'
      }
      hasBackButton={expiredUser !== undefined}
      alternative={
        expiredUser
          ? undefined
          : { question: 'New here?', label: 'Create an account', onPress: () => router.navigate('/sign-up') }
      }
    >
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        labelAction={<TextButton label="Forgot it?" onPress={() => mailing.run('reset_password')} />}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submission.run}
      />
      <ErrorText message={mailing.errorMessage ?? submission.errorMessage} />
      <Button label="Sign in" isBusy={submission.isRunning} onPress={submission.run} />
      <Button
        label="E-mail me a sign-in link"
        icon={Mail}
        variant="secondary"
        isBusy={mailing.isRunning}
        onPress={() => mailing.run('sign_in')}
      />
      {sentCode && (
        <CodeSheet
          email={sentCode.email}
          onResend={() => requestCode(sentCode.purpose, sentCode.email)}
          onClose={() => setSentCode(null)}
        />
      )}
    </AuthPage>
  );
}
