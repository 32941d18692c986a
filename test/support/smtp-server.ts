import { once } from 'node:events';
import type { MailMessage } from '@site-inspection/server/src/ports/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getListeningPort } from './loopback-server';

export interface TestSmtpServer {
  /** For `SMTP_URL` or `createSmtpMailer`. */
  url: string;
  /** `to` lists the envelope's recipients. */
  sentMessages: MailMessage[];
  /** Answers the next message with a temporary failure. */
  rejectNextMessage: () => void;
  stopListening: () => Promise<void>;
}

/** Starts a real SMTP server on a loopback port. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const sentMessages: MailMessage[] = [];
  let isRejecting = false;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom(_address, _session, callback) {
      callback(isRejecting ? Object.assign(new Error('temporary failure'), { responseCode: 451 }) : null);
      isRejecting = false;
    },
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        sentMessages.push({ to, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${getListeningPort(smtpServer.server)}`,
    sentMessages,
    rejectNextMessage() {
      isRejecting = true;
    },
    stopListening: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
