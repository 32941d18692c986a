import { z } from 'zod';
import { definePublicRoute } from '../../http/route';
import { APP_NAME } from './app-links';
import { sendOpenAppPage } from './open-app-page';

/** Neither page reads or changes anything, so a mail scanner that fetches one consumes nothing. */
export const OPEN_APP_ROUTES = [
  definePublicRoute({
    method: 'get',
    path: '/open/auth-link',
    summary: "Show a page that passes a mailed link's token to the app",
    query: z.object({ token: z.string().default('') }),
    response: 'text/html',
    handleRequest: ({ response, query }) =>
      sendOpenAppPage(response, {
        heading: 'Continue in the app',
        description: `Open ${APP_NAME} on this phone to finish.`,
        appPath: `auth-link?token=${encodeURIComponent(query.token)}`,
        hint: 'On a computer, or nothing opens? Type the code from the e-mail into the app on your phone instead.',
      }),
  }),
  definePublicRoute({
    method: 'get',
    path: '/open/workspaces',
    summary: "Show a page that opens the app's list of workspaces and invitations",
    response: 'text/html',
    handleRequest: ({ response }) =>
      sendOpenAppPage(response, {
        heading: 'Join your team',
        description: `Open ${APP_NAME} and sign in with the address that was invited. Your invitation is under Workspaces.`,
        appPath: 'workspaces',
        hint: `Don’t have the app yet? Install ${APP_NAME} on your phone from the App Store or Google Play.`,
      }),
  }),
];
