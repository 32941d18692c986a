import type { MailMessage } from '@site-inspection/server/src/ports/mailer';
import { waitUntil } from './wait-until';

export interface ReceivedMail extends MailMessage {
  url: string;
  /** Both are empty in an invitation. */
  code: string;
  token: string;
}

/** Runs `requestMail`, and returns the next message to `email` with its link and code extracted. */
export async function receiveMail(
  { sentMessages }: { sentMessages: MailMessage[] },
  email: string,
  requestMail: () => unknown,
): Promise<ReceivedMail> {
  const startIndex = sentMessages.length;
  await requestMail();
  const message = await waitUntil(() => sentMessages.slice(startIndex).find(({ to }) => to === email));
  const url = /^https?:\S+$/m.exec(message.text)?.[0] ?? '';
  const code = /^\d{6}$/m.exec(message.text)?.[0] ?? '';
  return { ...message, url, code, token: new URL(url).searchParams.get('token') ?? '' };
}
