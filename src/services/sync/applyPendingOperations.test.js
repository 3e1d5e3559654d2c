import { applyPendingOperations } from './applyPendingOperations.js';
import { getDefinition } from './operations/index.js';
import { buildSubmissionPayload } from '../../../test/factories/operations.js';
import { buildTask } from '../../../test/factories/tasks.js';
import { buildVisit } from '../../../test/factories/visits.js';

function buildOperation(type, payload, failure = null) {
  return { type, payload, failure, recordId: getDefinition(type).getRecordId(payload) };
}

const buildStart = (visit) => buildOperation('startVisit', { visitId: visit.id });

test('a record without operations keeps its identity', () => {
  const [untouched, started] = [buildVisit(), buildVisit()];

  expect(applyPendingOperations([untouched, started], [buildStart(started)])[0]).toBe(untouched);
});

test('a changed record keeps its identity when an operation on another one is added', () => {
  const visits = [buildVisit(), buildVisit()];
  const operations = visits.map(buildStart);

  const [firstResult] = applyPendingOperations(visits, operations.slice(0, 1));

  expect(applyPendingOperations(visits, operations)[0]).toBe(firstResult);
});

test('operations apply in order and mark the record as pending', () => {
  const visit = buildVisit({ status: 'verified' });
  const operations = [
    buildStart(visit),
    buildOperation('submitChecklist', buildSubmissionPayload(visit)),
  ];

  expect(applyPendingOperations([visit], operations)).toMatchObject([
    { status: 'completed', syncStatus: 'pending' },
  ]);
});

test.each(['completed', 'cancelled'])('a %s visit keeps its status', (status) => {
  const visit = buildVisit({ status });

  expect(applyPendingOperations([visit], [buildStart(visit)])).toMatchObject([{ status }]);
});

test('a step of a visit that is not in the list adds nothing', () => {
  expect(applyPendingOperations([], [buildStart(buildVisit())])).toEqual([]);
});

test('a creation that the server already has appears once', () => {
  const task = buildTask();

  expect(applyPendingOperations([task], [buildOperation('createTask', task)])).toHaveLength(1);
});

test('a record stays failed when a later operation is only waiting', () => {
  const record = buildTask();
  const operations = [
    buildOperation('createTask', record, { code: 'invalid_input' }),
    buildOperation('updateTask', { record, changes: { title: 'Edited' } }),
  ];

  expect(applyPendingOperations([], operations)).toMatchObject([
    { title: 'Edited', syncStatus: 'failed' },
  ]);
});

test('a deletion removes the record', () => {
  const record = buildTask();

  expect(applyPendingOperations([record], [buildOperation('deleteTask', { record })])).toEqual([]);
});
