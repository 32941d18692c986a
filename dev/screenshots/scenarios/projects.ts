import type { Scenario } from '../scenario';

export default [
  {
    name: 'projects',
    role: 'owner',
    async run(phone, captureState) {
      await phone.waitForText('Dock Repair');
      await captureState('list');
      await phone.pressControl('Archived');
      await captureState('archived');
      await phone.pressControl('Search');
      await phone.fillField('Name, address or client', 'terminal');
      await captureState('search');
      await phone.fillField('Name, address or client', 'tunnel');
      await captureState('no-results');
    },
  },
] satisfies Scenario[];
