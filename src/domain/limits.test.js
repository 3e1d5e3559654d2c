import { TEXT_LIMITS, validateAnswersSize, validateLength } from './limits.js';
import specification from '../../server/openapi.json';

describe('validateLength', () => {
  test('counts an emoji as one character', () => {
    expect(validateLength('😀😀', { min: 1, max: 2 })).toBeUndefined();
  });

  test('treats whitespace as empty', () => {
    expect(validateLength(' \n', { min: 1, max: 2 }, 'Enter a title')).toBe('Enter a title');
  });

  test('names the minimum', () => {
    expect(validateLength(' abcd ', { min: 5, max: 9 })).toBe('Use at least 5 characters');
  });

  test('names the maximum', () => {
    expect(validateLength('abc', { min: 0, max: 2 })).toBe('Use at most 2 characters');
  });
});

test.each([
  ['visitNotes', 'VisitInput', 'notes'],
  ['mismatchRemark', 'VerificationInput', 'mismatchRemark'],
  ['answerNote', 'AnswerInput', 'note'],
  ['incompleteNote', 'IncompleteReportInput', 'note'],
  ['officeLogTitle', 'NewOfficeLog', 'title'],
  ['officeLogDescription', 'NewOfficeLog', 'description'],
  ['taskTitle', 'NewTask', 'title'],
  ['taskNotes', 'NewTask', 'notes'],
  ['siteName', 'NewSite', 'name'],
  ['siteAddress', 'NewSite', 'address'],
  ['siteContactName', 'NewSite', 'contactName'],
  ['siteContactPhone', 'NewSite', 'contactPhone'],
  ['siteAccessNotes', 'NewSite', 'accessNotes'],
  ['siteExternalId', 'NewSite', 'externalId'],
  ['templateName', 'NewTemplate', 'name'],
  ['itemLabel', 'ChecklistItem', 'label'],
  ['itemHelpText', 'ChecklistItem', 'helpText'],
  ['itemUnit', 'ChecklistItem', 'unit'],
])('the limit %s agrees with %s.%s in openapi.json', (limitName, schemaName, fieldName) => {
  const field = specification.components.schemas[schemaName].properties[fieldName];

  expect(TEXT_LIMITS[limitName].max).toBe(field.maxLength);
  expect(TEXT_LIMITS[limitName].min).toBeGreaterThanOrEqual(field.minLength ?? 0);
});

test('characters that the server removes do not count towards a minimum', () => {
  expect(validateLength('gate\0\ud83d', TEXT_LIMITS.mismatchRemark)).toBe(
    'Use at least 5 characters',
  );
});

test.each([
  ['a', undefined],
  ['東', expect.stringContaining('1 MB')],
])('measures 100 full answers of %s in bytes', (character, expected) => {
  const answers = Array(100).fill({ itemId: 'notes', value: character.repeat(5000) });

  expect(validateAnswersSize(answers)).toEqual(expected);
});
