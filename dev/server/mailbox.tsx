/** @jsxImportSource preact */
import { buildColorVariables } from '@site-inspection/design/css';
import { RADII } from '@site-inspection/design/tokens';
import type { Mailer, MailMessage } from '@site-inspection/server/src/ports/mailer';
import express from 'express';
import type { JSX } from 'preact';
import { renderToString } from 'preact-render-to-string';

interface StoredMessage extends MailMessage {
  id: number;
  receivedAt: number;
}

const STYLESHEET = `
  ${buildColorVariables('light')}
  * { box-sizing: border-box; margin: 0; }
  body { display: grid; grid-template-columns: 360px 1fr; height: 100vh; color: var(--text);
    background: var(--background); font: 15px/20px Inter, system-ui, sans-serif; }
  nav { overflow-y: auto; padding: 16px; background: var(--surface); border-right: 1px solid var(--border); }
  header { display: flex; align-items: center; justify-content: space-between; padding: 0 0 8px 12px; }
  h1 { font-size: 22px; line-height: 28px; }
  a { display: block; padding: 12px; border-radius: ${RADII.field}px; color: inherit; text-decoration: none; }
  a:hover { background: var(--fill); }
  a[aria-current='true'] { background: var(--accentSurface); }
  header a { color: var(--accent); font-weight: 600; }
  small, p { display: block; color: var(--textSecondary); overflow-wrap: anywhere; }
  p { padding: 12px; }
  iframe { width: 100%; height: 100%; border: 0; }
  @media (max-width: 720px) { body { grid-template: minmax(0, 1fr) 2fr / 1fr; } }`;

/**
 * Keeps mail in memory instead of sending it. `router` works under any path: `/` is the inbox page, and
 * `/messages.json` lists the messages, newest first.
 */
export function createMailbox(): { mailer: Mailer; router: express.Router } {
  const messages: StoredMessage[] = [];
  const router = express.Router();
  router.get('/', (request, response) => {
    const openMessage = messages.find(({ id }) => String(id) === request.query.id) ?? messages[0];
    response.send(`<!doctype html>${renderToString(<InboxPage messages={messages} openMessage={openMessage} />)}`);
  });
  router.get('/messages.json', (_request, response) => {
    response.json(messages);
  });

  function sendMail(message: MailMessage): Promise<void> {
    messages.unshift({ ...message, id: messages.length + 1, receivedAt: Date.now() });
    return Promise.resolve();
  }

  return { mailer: { sendMail }, router };
}

function InboxPage({ messages, openMessage }: { messages: StoredMessage[]; openMessage?: StoredMessage }): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Local mailbox</title>
        <style dangerouslySetInnerHTML={{ __html: STYLESHEET }} />
      </head>
      <body>
        <nav>
          <header>
            <h1>Local mailbox</h1>
            <a href="?">Refresh</a>
          </header>
          {messages.length === 0 && <p>No mail yet. Sign-in codes and invitations from the app arrive here.</p>}
          {messages.map((message) => (
            <a key={message.id} href={`?id=${message.id}`} aria-current={message === openMessage}>
              <strong>{message.subject}</strong>
              <small>
                {message.to} · {new Date(message.receivedAt).toLocaleTimeString()}
              </small>
            </a>
          ))}
        </nav>
        {openMessage && (
          <iframe
            title={openMessage.subject}
            sandbox="allow-popups allow-popups-to-escape-sandbox"
            srcdoc={openMessage.html}
          />
        )}
      </body>
    </html>
  );
}
