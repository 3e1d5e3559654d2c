import { MAX_INVITEE_COUNT, TEXT_LIMITS } from './limits.js';

// The group captures the address, so that splitting keeps it.
const ADDRESS_PATTERN = /([^\s<>,;:"()]*@[^\s<>,;"()]*)/;
const SEPARATORS = /[\s<>,;:"()]+/g;

function cleanName(text) {
  const name = text.replace(SEPARATORS, ' ').trim();
  return Array.from(name).slice(0, TEXT_LIMITS.userName.max).join('') || null;
}

/** Returns one entry for each address in `line`. A line without one is itself the entry. */
function parseLine(line) {
  const parts = line.replace(/mailto:/gi, '').split(ADDRESS_PATTERN);
  const emails = parts.filter((_, index) => index % 2 === 1);
  const names = parts.filter((_, index) => index % 2 === 0).map(cleanName);
  if (emails.length === 0) {
    return names[0] ? [{ email: names[0], name: null }] : [];
  }
  // A name precedes its address, except in a spreadsheet row whose first column is the address.
  return emails.map((email, index) => ({
    email: email.toLowerCase(),
    name: names[index] ?? (emails.length === 1 ? names[1] : null),
  }));
}

/**
 * Returns the distinct `{email, name}` entries of pasted text: plain addresses, a mail client's
 * `Name <address>` list, or spreadsheet rows. The server judges whether each address is valid.
 */
export function parseInvitees(text) {
  const invitees = text.split('\n').flatMap(parseLine);
  return [...new Map(invitees.map((invitee) => [invitee.email, invitee])).values()];
}

/** Returns the message for text that cannot be sent, or undefined. */
export function validateInvitees(text) {
  const inviteeCount = parseInvitees(text).length;
  if (inviteeCount > MAX_INVITEE_COUNT) {
    return `Invite at most ${MAX_INVITEE_COUNT} people at a time`;
  }
  return inviteeCount === 0 ? 'Enter at least one e-mail address' : undefined;
}
