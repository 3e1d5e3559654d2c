/** Returns a `tel:` URL for a number as people write it, such as `+44 (0)20 7946-0000 ext. 12`. */
export function createDialerUrl(phoneNumber) {
  const [subscriberNumber, extension] = phoneNumber.split(/(?:ext|x)\D*(?=\d)/i);
  // "(0)" is the trunk prefix, which is not dialled after a country code.
  const digits = subscriberNumber.replace(/^(\s*\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return extension ? `tel:${digits},${extension.replace(/\D/g, '')}` : `tel:${digits}`;
}
