import type { Scenario } from '../scenario';

export default [
  {
    name: 'sign-in',
    role: null,
    async run(phone, captureState) {
      await captureState('empty');
      await phone.fillField('E-mail', 'mia@example.com');
      await phone.fillField('Password', 'wrong password');
      await phone.pressControl('Sign in');
      await phone.waitForText('don’t match');
      await captureState('wrong-password');
      await phone.pressControl('E-mail me a sign-in link');
      await phone.fillField('6-digit code', '000000');
      await phone.waitForText('isn’t right');
      await captureState('wrong-code');
      await phone.pressControl('Close');
      await phone.pressControl('Create an account');
      await phone.pressControl('Create account');
      await captureState('sign-up-errors');
    },
  },
] satisfies Scenario[];
