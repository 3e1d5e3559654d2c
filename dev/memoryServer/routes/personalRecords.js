import { createPage, isInRange } from '../collection.js';

const getTaskStatus = (task) => (task.completedAt ? 'done' : 'pending');

function createWriteRoutes(path, collectionName, getDerivedFields = () => ({})) {
  function saveRecord({ db, user, body: { sentAt, editedAt, ...fields } }, storedRecord) {
    const record = { ...storedRecord, ...fields, userId: user.id, updatedAt: new Date().toJSON() };
    return db[collectionName].put({ isDeleted: false, ...record, ...getDerivedFields(record) });
  }

  return {
    [`POST ${path}`]: (request) => saveRecord(request),
    [`PATCH ${path}/{id}`]: (request) =>
      saveRecord(request, request.db[collectionName].get(request.params.id)),
    [`DELETE ${path}/{id}`]: ({ db, params }) => {
      db[collectionName].remove(params.id);
      return { id: params.id, isDeleted: true };
    },
  };
}

export const routes = {
  ...createWriteRoutes('/office-logs', 'officeLogs'),
  ...createWriteRoutes('/tasks', 'tasks', (task) => ({ status: getTaskStatus(task) })),

  'GET /office-logs': ({ db, user, query }) =>
    createPage(
      db.officeLogs.list(
        (log) => (user.role === 'admin' || log.userId === user.id) && isInRange(log.start, query),
      ),
    ),

  'GET /tasks': ({ db, user, query }) =>
    createPage(db.tasks.list((task) => task.userId === user.id && task.status === query.status)),
};
