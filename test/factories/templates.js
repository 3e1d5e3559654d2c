import { createId } from '../../src/utils/ids.js';

export function buildItem(overrides = {}) {
  return {
    id: createId(),
    label: 'Is the display stocked?',
    type: 'bool',
    required: false,
    helpText: null,
    options: [],
    expectedAnswer: null,
    unit: null,
    min: null,
    max: null,
    ...overrides,
  };
}

export function buildTemplate(overrides = {}) {
  return {
    id: createId(),
    name: 'Store check',
    version: 1,
    items: [buildItem({ required: true })],
    isDefault: false,
    archivedAt: null,
    updatedAt: '2026-01-05T08:00:00Z',
    ...overrides,
  };
}
