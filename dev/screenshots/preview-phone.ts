import { type Browser, type CDPSession, expect, type Locator, type Page, type Route } from '@playwright/test';
import { sessionSchema } from '@site-inspection/domain/api/auth';
import type { Role } from '@site-inspection/domain/permissions';
import type { MailMessage } from '@site-inspection/server/src/ports/mailer';
import axios from 'axios';
import type { PreviewDeviceChanges } from '../preview/device';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../server/demo/demo-accounts';
import type { DevServer } from '../server/dev-server';

export const PHONE_SIZES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  largeText: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1.8 },
};

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;
const DRAG_STEP_COUNT = 8;
const MAIL_TIMEOUT_MS = 30_000;
/** Chromium logs every 4xx response, and LokiJS logs a short wait while it creates a database. */
const EXPECTED_LOG_PATTERN = /^(Failed to load resource|Deleting database failed because it's blocked)/;

/** Chromium drops a list's `change` event if a render reads its `matches` first, so each read uses a new list. */
const MATCH_MEDIA_SCRIPT = `{
  const createList = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(createList(query), 'matches', { get: () => createList(query).matches });
}`;

type Point = [x: number, y: number];

interface PreviewPhoneOptions {
  browser: Browser;
  previewUrl: string;
  server: DevServer;
  size: keyof typeof PHONE_SIZES;
  role: Role | null;
}

/** Drives the preview in one browser context, which is one phone. */
export class PreviewPhone {
  /** Uncaught exceptions and what the app logged as an error. */
  readonly errors: string[] = [];

  constructor(
    readonly page: Page,
    readonly server: DevServer,
    private readonly session: CDPSession,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !EXPECTED_LOG_PATTERN.test(message.text())) this.errors.push(message.text());
    });
  }

  /** Finds the topmost control whose accessible name is `name`, or matches it. */
  findControl(name: string | RegExp): Locator {
    const locators = CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }));
    return locators.reduce((union, locator) => union.or(locator)).last();
  }

  pressControl(name: string | RegExp): Promise<void> {
    return this.findControl(name).click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).last().waitFor();
  }

  async openProject(name = 'Dock Repair'): Promise<void> {
    await this.pressControl(new RegExp(`^${name}`));
    await this.findControl('Gallery').waitFor();
  }

  /** Returns the newest message, once the server has sent `messageCount` of them. */
  async receiveMail(messageCount = 1): Promise<MailMessage> {
    const fetchMessages = async (): Promise<[MailMessage, ...MailMessage[]]> =>
      (await axios.get<[MailMessage, ...MailMessage[]]>(`${this.server.url}/dev/mail/messages.json`)).data;
    await expect.poll(fetchMessages, { timeout: MAIL_TIMEOUT_MS }).toHaveLength(messageCount);
    return (await fetchMessages())[0];
  }

  /** Leaves the app for the HTML part of the message that `receiveMail` returns. */
  async showMail(messageCount?: number): Promise<void> {
    const { html } = await this.receiveMail(messageCount);
    await this.page.goto('about:blank');
    await this.page.setContent(html);
  }

  /** Leaves the app for the address of the link whose detail screen is open. */
  async visitLink(): Promise<void> {
    await this.pressControl('Copy');
    await this.waitForText('Link copied');
    await this.page.goto(await this.page.evaluate(() => navigator.clipboard.readText()));
  }

  setDevice(changes: PreviewDeviceChanges): Promise<void> {
    return this.page.evaluate((deviceChanges) => window.setPreviewDevice(deviceChanges), changes);
  }

  /** Delays the requests that match `urlPattern`, to show a loading state. Returns the function that resumes them. */
  async holdRequests(urlPattern: string | RegExp): Promise<() => Promise<void>> {
    const heldRoutes: Route[] = [];
    let isReleased = false;
    await this.page.route(urlPattern, (route) => (isReleased ? route.continue() : heldRoutes.push(route)));
    return async () => {
      isReleased = true;
      await Promise.all(heldRoutes.map((route) => route.continue()));
    };
  }

  /** Moves one finger through `points`. `waitBeforeRelease` runs before the finger lifts, for a long press. */
  async dragFinger(points: readonly [Point, ...Point[]], waitBeforeRelease?: () => Promise<unknown>): Promise<void> {
    let [[x, y]] = points;
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (const [targetX, targetY] of points.slice(1)) {
      for (let remainingCount = DRAG_STEP_COUNT; remainingCount > 0; remainingCount -= 1) {
        x += (targetX - x) / remainingCount;
        y += (targetY - y) / remainingCount;
        await this.session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
      }
    }
    await waitBeforeRelease?.();
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}

export async function openPreviewPhone({
  browser,
  previewUrl,
  server,
  size,
  role,
}: PreviewPhoneOptions): Promise<PreviewPhone> {
  const { viewport, insets, fontScale } = PHONE_SIZES[size];
  const localStorage = [{ name: 'font-scale', value: String(fontScale) }];
  if (role) localStorage.push({ name: 'session', value: await createStoredSession(server, role) });
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 1.5,
    hasTouch: true,
    isMobile: true,
    reducedMotion: 'reduce',
    baseURL: previewUrl,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  context.setDefaultTimeout(30_000);
  await context.addInitScript((apiUrl) => (window.previewApiUrl = apiUrl), server.url);
  await context.addInitScript(MATCH_MEDIA_SCRIPT);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  const phone = new PreviewPhone(page, server, session);
  // The first request waits for Metro to bundle.
  await page.goto('/', { timeout: 600_000 });
  await Promise.race([
    page.getByRole('heading').first().waitFor({ timeout: 120_000 }),
    page.waitForEvent('pageerror', { timeout: 0 }),
  ]);
  return phone;
}

async function createStoredSession(server: DevServer, role: Role): Promise<string> {
  const response = await axios.post(`${server.url}/auth/sign-in`, {
    email: DEMO_ACCOUNTS[role].email,
    password: DEMO_PASSWORD,
  });
  return JSON.stringify({ session: sessionSchema.parse(response.data), isExpired: false });
}
