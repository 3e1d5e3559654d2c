import {
  buildSubmissionAnswers,
  formatRange,
  isAnswered,
  isUnexpectedValue,
  validateAnswer,
} from './checklistAnswers.js';

const STOCKED = { id: 'stocked', type: 'bool', required: true, expectedAnswer: true };
const FRIDGE = { id: 'fridge', type: 'number', required: false, min: 0, max: 8 };
const COMMENT = { id: 'comment', type: 'text', required: false };
const SHELF = { id: 'shelf', type: 'photo', required: true };

test.each([
  [{ value: false }, true],
  [{ value: '0' }, true],
  [{ photoKeys: ['key'] }, true],
  [{ value: ' \n' }, false],
  [{ value: null, note: 'A note alone' }, false],
  [{ photoKeys: [] }, false],
  [undefined, false],
])('decides whether %j is an answer', (answer, expected) => {
  expect(isAnswered(answer)).toBe(expected);
});

test.each([
  [STOCKED, undefined, 'Answer this to submit'],
  [SHELF, { photoKeys: [] }, 'Add a photo to submit'],
  [FRIDGE, undefined, undefined],
  [FRIDGE, { value: 'cold' }, 'Enter a number, such as 12.5'],
  [FRIDGE, { value: '1,234' }, 'Did you mean 1234 or 1.234?'],
  [STOCKED, { value: false }, undefined],
])('validates %j with %j', (item, answer, expected) => {
  expect(validateAnswer(item, answer)).toBe(expected);
});

test('counts the length of a text answer in code points', () => {
  expect(validateAnswer(COMMENT, { value: '😀'.repeat(5000) })).toBeUndefined();
  expect(validateAnswer(COMMENT, { value: 'a'.repeat(5001) })).toMatch(/at most 5,000/);
});

test('refuses a note that the server would refuse', () => {
  expect(validateAnswer(STOCKED, { value: false, note: 'a'.repeat(501) })).toMatch(/at most 500/);
});

test.each([
  [STOCKED, false, true],
  [STOCKED, true, false],
  [STOCKED, null, false],
  [{ type: 'bool', expectedAnswer: false }, true, true],
  [{ type: 'bool', expectedAnswer: null }, false, false],
  [{ type: 'choice', expectedAnswer: 'Good' }, 'Poor', true],
  [FRIDGE, 8, false],
  [FRIDGE, 8.1, true],
  [FRIDGE, -1, true],
  [{ type: 'number', min: null, max: null }, -1, false],
])('decides whether %j finds %j unexpected', (item, value, expected) => {
  expect(isUnexpectedValue(item, value)).toBe(expected);
});

test('submits parsed values and omits blank answers', () => {
  const answers = {
    shelf: { photoKeys: ['key'] },
    comment: { value: '  ' },
    fridge: { value: '12,5', note: ' Door was open ' },
    stocked: { value: false },
  };

  expect(buildSubmissionAnswers([STOCKED, FRIDGE, COMMENT, SHELF], answers)).toEqual([
    { itemId: 'stocked', value: false },
    { itemId: 'fridge', value: 12.5, note: 'Door was open' },
    { itemId: 'shelf', photoKeys: ['key'] },
  ]);
});

test('drops the note of an answer that was corrected', () => {
  const answers = { stocked: { value: true, note: 'Empty shelf' } };

  expect(buildSubmissionAnswers([STOCKED], answers)).toEqual([{ itemId: 'stocked', value: true }]);
});

test.each([
  [{ min: 0, max: 8 }, '0 to 8'],
  [{ min: 0, max: null }, 'at least 0'],
  [{ min: null, max: 8 }, 'at most 8'],
  [{ min: null, max: null }, null],
])('formats the range %j', (item, expected) => {
  expect(formatRange(item)).toBe(expected);
});
