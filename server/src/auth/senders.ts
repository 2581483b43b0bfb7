import { createTransport } from 'nodemailer';
import { SIGN_IN_CODE } from '@core/api/account';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { withinTime } from '../withinTime';
import { isEmail } from './contact';

type Send = (code: string) => Promise<void>;

const TIMEOUT_MS = 10_000;
/** A mail takes several steps, and the app waits 30 s for them all. */
const WHOLE_MAIL_MS = 25_000;

const wording = (code: string): string =>
  `${code} is your Pixel Journal Diary code. It works for ${SIGN_IN_CODE.minutes} minutes. ` +
  "If you didn't ask for it, you can ignore this message.";

/** How a code reaches this contact. Codes are printed only by a server with no sender at all. */
export function senderFor({ settings, print }: Context, contact: string): Send {
  const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN } = settings;
  if (!SMTP_URL && !SMS_GATEWAY_URL) {
    return async (code) => print(`Sign-in code for ${contact}: ${code}`);
  }
  if (isEmail(contact)) {
    if (SMTP_URL) return (code) => sendMail(SMTP_URL, MAIL_FROM, contact, code);
    throw new Refusal(400, 'email-unavailable', 'This server sends no email. Use a phone number.');
  }
  if (SMS_GATEWAY_URL) return (code) => sendText(SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN, contact, code);
  throw new Refusal(400, 'phone-unavailable', 'This server sends no texts. Use an email address.');
}

async function sendMail(
  url: string,
  from: string | undefined,
  address: string,
  code: string,
): Promise<void> {
  // Nodemailer drops options that come beside a URL, so they go into it.
  const connection = new URL(url);
  for (const name of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!connection.searchParams.has(name)) connection.searchParams.set(name, String(TIMEOUT_MS));
  }
  const sending = createTransport(connection.href).sendMail({
    from,
    to: { name: '', address },
    subject: 'Your Pixel Journal Diary sign-in code',
    text: wording(code),
  });
  await withinTime(WHOLE_MAIL_MS, sending);
}

async function sendText(
  url: string,
  token: string | undefined,
  to: string,
  code: string,
): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify({ to, text: wording(code) }),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw Object.assign(new Error('The gateway refused'), { code: `HTTP_${response.status}` });
  }
}
