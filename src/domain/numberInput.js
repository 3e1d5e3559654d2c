const DIGIT = /\p{Nd}/u;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
// A comma before exactly three digits is a thousands separator in some countries only.
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;

/** Unicode assigns every script's digits to consecutive code points, from zero to nine. */
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

function convertToAscii(text) {
  return Array.from(text, (character) =>
    DIGIT.test(character) ? getDigitValue(character) : character,
  )
    .join('')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[٫．]/g, '.')
    .replace(/[，،]/g, ',')
    .replace(/٬/g, ' ')
    .replace(/[−－–]/g, '-')
    .trim();
}

function parseMagnitude(digits) {
  if (DECIMAL.test(digits)) {
    return Number(digits.replace(',', '.'));
  }
  const match = GROUPED.exec(digits);
  return match ? Number(`${match[1].replace(/\D/g, '')}.${match[3] ?? 0}`) : NaN;
}

/**
 * Parses a typed number with a decimal point or comma, in any script's digits.
 *
 * @returns {{value: number} | {error: 'invalid'} | {error: 'ambiguous', candidates: number[]}}
 */
export function parseNumberInput(text) {
  const asciiText = convertToAscii(text);
  const digits = asciiText.replace(/^[-+]\s*/, '');
  const applySign = (magnitude) =>
    asciiText.startsWith('-') && magnitude !== 0 ? -magnitude : magnitude;

  const magnitude = parseMagnitude(digits);
  if (AMBIGUOUS.test(digits)) {
    const candidates = [Number(digits.replace(',', '')), magnitude].map(applySign);
    return { error: 'ambiguous', candidates };
  }
  // NaN fails this comparison too.
  return magnitude <= Number.MAX_SAFE_INTEGER
    ? { value: applySign(magnitude) }
    : { error: 'invalid' };
}
