import { readFileSync } from 'node:fs';
import path from 'node:path';
import { COLORS } from '@site-inspection/design/tokens';
import { REPOSITORY_DIRECTORY } from '../../expo-cli';
import type { PreviewPhone } from '../preview-phone';
import type { Scenario } from '../scenario';

const SPLASH_IMAGE_WIDTH = 120;
/** Android's mask shows the middle 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = '150%';
const BRAND_COLOR = COLORS.light.accent;

const ICON_VIEWS: [label: string, fileName: string, scale: string, cornerRadius: string, backgroundColor: string][] = [
  ['iOS', 'icon.png', '100%', '22.5%', 'transparent'],
  ['iOS, dark', 'dark-icon.png', '100%', '22.5%', '#1C1C1E'],
  ['Android, circle', 'adaptive-icon.png', ADAPTIVE_SCALE, '50%', BRAND_COLOR],
  ['Android, squircle', 'adaptive-icon.png', ADAPTIVE_SCALE, '36%', BRAND_COLOR],
  ['Android, square', 'adaptive-icon.png', ADAPTIVE_SCALE, '12%', BRAND_COLOR],
  ['Android, themed', 'adaptive-icon.png', ADAPTIVE_SCALE, '50%', '#3C4A3E'],
];

function readAssetUri(fileName: string): string {
  return `data:image/png;base64,${readFileSync(path.join(REPOSITORY_DIRECTORY, 'apps/mobile/assets', fileName), 'base64')}`;
}

/** The system draws the icon and the splash screen, so these pages compose the same files in the same way. */
async function showSystemPage({ page }: PreviewPhone, content: string): Promise<void> {
  await page.goto('about:blank');
  await page.setContent(`<!doctype html><meta name="viewport" content="width=device-width"><style>
    :root { color-scheme: light dark; background: light-dark(${COLORS.light.background}, ${COLORS.dark.background}); }
    body { display: flex; flex-wrap: wrap; place-content: center; gap: 32px; height: 100vh; margin: 0; font: 13px/28px sans-serif; text-align: center; }
    </style>${content}`);
}

export default [
  {
    name: 'launch',
    role: null,
    async run(phone, captureState) {
      const icons = ICON_VIEWS.map(
        ([label, fileName, scale, cornerRadius, backgroundColor]) =>
          `<div><div style="width: 120px; height: 120px; border-radius: ${cornerRadius};
            background: ${backgroundColor} url(${readAssetUri(fileName)}) center / ${scale}"></div>${label}</div>`,
      );
      await showSystemPage(phone, icons.join(''));
      await captureState('icon');
      await showSystemPage(phone, `<img width="${SPLASH_IMAGE_WIDTH}" src="${readAssetUri('splash-icon.png')}">`);
      await captureState('splash');
    },
  },
  {
    name: 'crash',
    role: 'viewer',
    async run(phone, captureState) {
      // The first read of the stored session throws.
      await phone.page.addInitScript(`{
        const { getItem } = Storage.prototype;
        Storage.prototype.getItem = function (key) {
          if (key !== 'session') return getItem.call(this, key);
          Storage.prototype.getItem = getItem;
          throw new Error('storage is unavailable');
        };
      }`);
      await phone.page.reload();
      await phone.waitForText('Something went wrong');
      // A development build also shows the error in an overlay, and logs it.
      await phone.page.addStyleTag({ content: 'body > :not(#root) { display: none !important; }' });
      await captureState('restart');
      phone.errors.length = 0;
      await phone.pressControl('Restart');
      await phone.waitForText('Dock Repair');
      await captureState('restarted');
    },
  },
] satisfies Scenario[];
