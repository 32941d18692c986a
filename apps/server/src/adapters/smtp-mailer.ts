import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl, { from });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
