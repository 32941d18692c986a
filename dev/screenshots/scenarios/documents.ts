import type { Scenario } from '../scenario';

export default [
  {
    name: 'pdf',
    role: 'manager',
    async run(phone, captureState) {
      await phone.openProject();
      for (const name of ['Reports', 'New report']) await phone.pressControl(name);
      await phone.waitForText('Imagery is on this phone');
      await phone.pressControl('Generate PDF');
      const pages = phone.page.frameLocator('iframe').locator('canvas');
      await pages.nth(1).waitFor({ timeout: 120_000 });
      await phone.waitForText(/pages · .*B$/);
      const [pageCount = 0] = await phone.server.context.database('reports').pluck<number[]>('page_count');
      for (let index = 0; index < pageCount; index += 1) {
        await pages.nth(index).evaluate((canvas) => window.scrollBy(0, canvas.getBoundingClientRect().top));
        await captureState(`page-${index + 1}`);
      }
      for (const name of ['Create secure link', 'Create link']) await phone.pressControl(name);
      await phone.waitForText('Never opened');
      await phone.visitLink();
      await captureState('report-only-link');
    },
  },
  {
    name: 'pdf-without-imagery',
    role: 'manager',
    async run(phone, captureState) {
      await phone.page.context().route('**/projects/*/tiles/**', (route) => route.abort());
      await phone.openProject();
      for (const name of ['Reports', 'New report', 'Generate PDF']) await phone.pressControl(name);
      const overviewPage = phone.page.frameLocator('iframe').locator('canvas').nth(1);
      await overviewPage.waitFor({ timeout: 120_000 });
      await overviewPage.evaluate((canvas) => window.scrollBy(0, canvas.getBoundingClientRect().top));
      await captureState('coordinates-table');
    },
  },
  {
    name: 'mail-codes',
    role: null,
    async run(phone, captureState) {
      const controlNames = { 'sign-in': 'E-mail me a sign-in link', reset: 'Forgot it?' };
      for (const [index, [stateName, controlName]] of Object.entries(controlNames).entries()) {
        await phone.page.goto('/sign-in');
        await phone.fillField('E-mail', 'owner@example.com');
        await phone.pressControl(controlName);
        await phone.showMail(index + 1);
        await captureState(stateName);
      }
    },
  },
  {
    name: 'mail-invitation',
    role: 'owner',
    async run(phone, captureState) {
      for (const name of [/^Workspace:/, 'Members', 'Invite']) await phone.pressControl(name);
      await phone.fillField('E-mail', 'lee@example.com');
      await phone.pressControl('Send invitation');
      await phone.showMail();
      await captureState('invitation');
      await phone.page.goto(`${phone.server.url}/open/workspaces`);
      await captureState('open-app-page');
    },
  },
] satisfies Scenario[];
