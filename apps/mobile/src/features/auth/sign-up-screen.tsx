import { zodResolver } from '@hookform/resolvers/zod';
import { signUpRequestSchema } from '@site-inspection/domain/api/auth';
import { MAX_DISPLAY_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '@site-inspection/domain/limits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/button';
import { ErrorText, FormField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { AuthPage, EMAIL_INPUT_PROPS } from './auth-page';
import { useAuthRequests } from './auth-requests';

export function SignUpScreen(): ReactNode {
  const { signUp } = useAuthRequests();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpRequestSchema),
    defaultValues: { display_name: '', email: '', password: '' },
  });
  const submission = useAction(() => handleSubmit(signUp)(), { errorDisplay: 'inline' });

  return (
    <AuthPage
      title="Create an account"
      subtitle="Your name appears on your photos and reports."
      hasBackButton
      alternative={{ question: 'Have an account?', label: 'Sign in', onPress: () => router.dismissTo('/sign-in') }}
    >
      <FormField
        control={control}
        name="display_name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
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
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submission.run}
      />
      <ErrorText message={submission.errorMessage} />
      <Button label="Create account" isBusy={submission.isRunning} onPress={submission.run} />
    </AuthPage>
  );
}
