import specification from '../../server/openapi.json';
import { TEXT_LIMITS, validateLength } from './limits.js';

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
