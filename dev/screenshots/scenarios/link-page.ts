import { randomUUID } from 'node:crypto';
import type { PreviewPhone } from '../preview-phone';
import type { Scenario } from '../scenario';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

async function visitDemoLink(phone: PreviewPhone, name: RegExp): Promise<void> {
  await phone.openProject();
  await phone.pressControl('Links');
  await phone.pressControl(name);
  await phone.visitLink();
  // Every copy of the demo has the same ids, so without a new epoch this process serves an earlier copy from its cache.
  await phone.server.context.database('workspaces').update({ sync_epoch: randomUUID() });
  await phone.page.reload();
}

async function submitWrongPassword(phone: PreviewPhone): Promise<void> {
  await phone.fillField('Password', 'wrong');
  await Promise.all([phone.page.waitForEvent('load'), phone.pressControl('Open link')]);
}

const browseLinkPage: Scenario['run'] = async (phone, captureState) => {
  const { page } = phone;
  const url = page.url();
  await page.locator('.map-pin').first().waitFor();
  await captureState('issues');
  await page.getByText('Risk', { exact: true }).click();
  await captureState('filter-menu');
  await page.goto(`${url}/issues?risk=critical&status=resolved#content`);
  await captureState('no-results');
  await phone.pressControl('Clear filters');
  await captureState('issue-cards');
  await page.getByRole('heading', { level: 2 }).first().click();
  await captureState('issue');
  await page.goto(`${url}/photos`);
  await captureState('gallery');
  await page.locator('.photo-item a').first().click();
  await page.getByRole('dialog').waitFor();
  await captureState('lightbox');
  await page.goto(`${url}/measurements`);
  await page.locator('.map-label').first().waitFor();
  await captureState('measurements');
};

export default [
  {
    name: 'link-page',
    role: 'manager',
    async run(phone, captureState) {
      await visitDemoLink(phone, /^Harbor/);
      const url = phone.page.url();
      await browseLinkPage(phone, captureState);
      await phone.page.setViewportSize(DESKTOP_VIEWPORT);
      await phone.page.goto(url);
      await browseLinkPage(phone, (stateName) => captureState(`desktop-${stateName}`));
    },
  },
  {
    name: 'link-page-access',
    role: 'manager',
    async run(phone, captureState) {
      await visitDemoLink(phone, /^Insurer/);
      await captureState('password');
      await submitWrongPassword(phone);
      await captureState('wrong-password');
      while (await phone.page.getByText('Wrong password').isVisible()) await submitWrongPassword(phone);
      await captureState('locked-out');
      await phone.page.goto(`${phone.server.url}/l/unknown`);
      await captureState('unavailable');
    },
  },
] satisfies Scenario[];
