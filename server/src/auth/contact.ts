import { domainToASCII } from 'node:url';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { Refusal } from '../http/Refusal';

const emailSchema = z.email({ pattern: z.regexes.html5Email }).max(254).regex(/@.+\./);
const PHONE_LIKE = /^\+?[\d()./\p{Pd}]{6,}$/u;

export const isEmail = (contact: string): boolean => contact.includes('@');

/** One spelling per person: a lower-case email address, or a phone number in E.164. */
export function normaliseContact(typed: string, country?: CountryCode): string {
  // Copying from an address book brings invisible direction marks along.
  const text = typed.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
  const contact = isEmail(text) ? normaliseEmail(text) : normalisePhone(text, country);
  if (!contact) throw new Refusal(400, 'bad-contact', 'Enter an email address or a phone number.');
  return contact;
}

function normaliseEmail(text: string): string | undefined {
  const address = text
    .toLowerCase()
    .replace(/@([\p{L}\p{M}\p{N}.-]+)$/u, (_, domain: string) => `@${domainToASCII(domain)}`);
  return emailSchema.safeParse(address).data;
}

function normalisePhone(text: string, country?: CountryCode): string | undefined {
  const number = text.replace(/^\(\+/, '+(').replace(/^00/, country ? '00' : '+');
  if (!PHONE_LIKE.test(number)) return undefined;
  if (!country && !number.startsWith('+')) {
    throw new Refusal(400, 'needs-country-code', 'Start the number with + and its country code.');
  }
  const phone = parsePhoneNumberFromString(number, country);
  return phone?.isPossible() ? phone.number : undefined;
}
