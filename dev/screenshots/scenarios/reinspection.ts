import type { Scenario } from '../scenario';

export default [
  {
    name: 'reinspection',
    role: 'manager',
    async run(phone, captureState) {
      await phone.openProject();
      for (const name of ['Issues', 'Re-inspect']) await phone.pressControl(name);
      await captureState('old-photo');
      await phone.pressControl('Take photo');
      await phone.findControl('Fixed').waitFor();
      await captureState('verdict');
      await phone.pressControl('Fixed');
      await phone.waitForText(/^2 of/);
      await captureState('next-issue');
      for (const name of ['Take photo', 'Not fixed']) await phone.pressControl(name);
      await phone.waitForText(/^3 of/);
      await phone.pressControl('Close');
      await captureState('stop');
      await phone.pressControl('Finish now');
      await phone.waitForText('Re-inspection complete');
      await captureState('summary');
    },
  },
] satisfies Scenario[];
