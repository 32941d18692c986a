import { zodResolver } from '@hookform/resolvers/zod';
import { signUpRequestSchema } from '@site-inspection/domain/api/auth';
import { MAX_DISPLAY_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '@site-inspection/domain/limits';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/button';
import { ErrorText, FormField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { AuthPage } from './auth-page';
import { useAuthRequests } from './auth-requests';
import { EmailField } from './email-field';

export function SignUpScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { signUp } = useAuthRequests();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signUpRequestSchema),
    defaultValues: { display_name: '', email, password: '' },
  });
  const submission = useAction(() => handleSubmit(signUp)(), { errorDisplay: 'inline' });

  function openSignIn(): void {
    router.dismissTo({ pathname: '/sign-in', params: { email: getValues('email') } });
  }

  const isEmailTaken = submission.errorCode === 'email_taken';
  return (
    <AuthPage
      title="Create an account"
      subtitle="Your name appears on your photos and reports."
      hasBackButton
      alternative={{ question: 'Have an account?', label: 'Sign in', onPress: openSignIn }}
    >
      <FormField
        control={control}
        name="display_name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onNext={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        textContentType="username"
        error={isEmailTaken ? submission.errorMessage : null}
        onNext={() => setFocus('password')}
      />
      {isEmailTaken && <Button label="Sign in instead" variant="secondary" onPress={openSignIn} />}
      <FormField
        control={control}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submission.run}
      />
      {!isEmailTaken && <ErrorText message={submission.errorMessage} />}
      <Button label="Create account" isBusy={submission.isRunning} onPress={submission.run} />
    </AuthPage>
  );
}
