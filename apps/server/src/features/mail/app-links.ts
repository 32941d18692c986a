import type { ServerContext } from '../../context';

export const APP_NAME = 'Site Inspection Photo';

/** A route of the phone app that mail links to. */
export type AppPath = `auth-link?token=${string}` | 'workspaces';

/** Mail clients drop links with a custom scheme, so mail links to this server's page, which has the app's URL. */
export function getOpenAppUrl({ settings }: ServerContext, appPath: AppPath): string {
  return `${settings.publicUrl}/open/${appPath}`;
}

export function getAppUrl(appPath: AppPath): string {
  return `siteinspection://${appPath}`;
}
