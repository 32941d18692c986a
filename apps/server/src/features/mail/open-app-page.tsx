/** @jsxImportSource preact */
import smartphoneIcon from '@lucide/icons/icons/smartphone';
import type { Response } from 'express';
import { sendPage } from '../../link-page/send-page';
import { Document } from '../../link-page/views/document';
import { PageMessage } from '../../link-page/views/message';
import { APP_NAME, type AppPath, getAppUrl } from './app-links';

interface PageContent {
  heading: string;
  description: string;
  appPath: AppPath;
  hint: string;
}

export function sendOpenAppPage(response: Response, { heading, description, appPath, hint }: PageContent): void {
  sendPage(
    response,
    200,
    <Document title={`${heading} · ${APP_NAME}`}>
      <PageMessage icon={smartphoneIcon} title={heading}>
        <p>{description}</p>
        <a class="button" href={getAppUrl(appPath)}>
          Open the app
        </a>
        <p class="secondary">{hint}</p>
      </PageMessage>
    </Document>,
  );
}
