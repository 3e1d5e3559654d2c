import {
  buildItem,
  createItemValues,
  listTemplateErrors,
  listVersionChanges,
} from './templateForm.js';
import { buildItem as buildApiItem } from '../../test/factories/templates.js';

const buildValues = (overrides) => ({
  ...createItemValues({ type: 'bool', label: 'Stocked?' }),
  ...overrides,
});

test.each([
  { type: 'bool', expectedAnswer: false },
  { type: 'number', unit: '°C', min: -18.5, max: 0 },
  { type: 'choice', options: ['Full', 'Empty'], expectedAnswer: 'Full', helpText: 'Top shelf' },
])('an unedited $type item is saved as it was', (overrides) => {
  const item = buildApiItem(overrides);

  expect(buildItem(createItemValues(item))).toEqual(item);
});

test('settings left from another type are not saved', () => {
  const values = buildValues({
    type: 'text',
    options: 'A\nB',
    expectedAnswer: 'A',
    unit: 'kg',
    min: '2',
  });

  expect(buildItem(values)).toMatchObject({
    options: [],
    expectedAnswer: null,
    unit: null,
    min: null,
  });
});

test('an expected answer is dropped with its option', () => {
  const values = buildValues({ type: 'choice', options: ' A \n\nB\n', expectedAnswer: 'C' });

  expect(buildItem(values)).toMatchObject({ options: ['A', 'B'], expectedAnswer: null });
});

test.each([
  [{ label: ' ' }, 'label', 'Enter the question'],
  [{ type: 'choice', options: 'Only' }, 'options', 'Enter 2 to 30 options, one on each line'],
  [{ type: 'choice', options: 'Full\nFull ' }, 'options', '“Full” is listed twice'],
  [{ type: 'number', min: '8', max: '2,5' }, 'max', 'Enter 8 or more'],
  [{ type: 'number', max: '1,234' }, 'max', 'Did you mean 1234 or 1.234?'],
])('%j is an error at %s', (overrides, field, message) => {
  const errors = listTemplateErrors({ name: 'Store check', items: [buildValues(overrides)] });

  expect(errors).toEqual([{ path: `items.0.${field}`, message, itemIndex: 0 }]);
});

describe('the changes between two versions', () => {
  const [first, second, third] = [buildApiItem(), buildApiItem(), buildApiItem()];
  const previousVersion = { name: 'Store check', items: [first, second] };

  test.each([
    [{ items: [{ ...second, required: true }, third] }, ['1 added', '1 changed', '1 removed']],
    [{ name: 'Audit', items: [second, first] }, ['renamed', 'reordered']],
  ])('case %# names each kind of change', (changes, expected) => {
    expect(listVersionChanges({ ...previousVersion, ...changes }, previousVersion)).toEqual(
      expected,
    );
  });
});
