import { createVisit } from '../../../src/services/sync/operations/createVisit.js';
import { reportIncompleteVisit } from '../../../src/services/sync/operations/reportIncompleteVisit.js';
import { startVisit } from '../../../src/services/sync/operations/startVisit.js';
import { submitChecklist } from '../../../src/services/sync/operations/submitChecklist.js';
import { verifyVisit } from '../../../src/services/sync/operations/verifyVisit.js';
import { createPage, isInRange } from '../collection.js';
import { HttpError } from '../HttpError.js';

// The stored result of a step is the app's own prediction of it, so that no rule is copied here.
function applyStep(definition, { db, user }, visitId, { sentAt, ...payload }) {
  return db.visits.put(definition.apply(db.visits.get(visitId), payload, user.id));
}

function checkPhotosExist(db, photoKeys) {
  const missingKeys = photoKeys.filter((photoKey) => !db.photos.find(photoKey));
  if (missingKeys.length > 0) {
    const fields = Object.fromEntries(missingKeys.map((key) => [key, 'Upload this again.']));
    throw new HttpError(422, 'photos_missing', 'Photos are missing.', fields);
  }
}

export const routes = {
  'GET /visits/mine': ({ db, user, query }) =>
    createPage(
      db.visits.list(
        (visit) =>
          visit.assigneeId === user.id && isInRange(visit.scheduledStart, { to: query.to }),
      ),
    ),

  'GET /visits/{id}': ({ db, params }) => ({
    history: [],
    conflicts: [],
    reviewKinds: [],
    ...db.visits.get(params.id),
  }),

  'POST /visits': ({ db, user, body: { sentAt, ...body } }) => {
    const payload = { ...body, site: db.sites.get(body.siteId), updatedAt: new Date().toJSON() };
    return db.visits.put(createVisit.apply(db.visits.find(body.id), payload, user.id));
  },

  'POST /visits/{id}/verification': (request) => {
    const verification = { ...request.body, mismatch: Boolean(request.body.mismatchRemark) };
    return applyStep(verifyVisit, request, request.params.id, verification);
  },

  'POST /visits/{id}/start': (request) =>
    applyStep(startVisit, request, request.params.id, request.body),

  'POST /visits/{id}/incomplete-report': (request) => {
    checkPhotosExist(request.db, reportIncompleteVisit.getPhotoKeys(request.body));
    return applyStep(reportIncompleteVisit, request, request.params.id, request.body);
  },

  'POST /submissions': (request) => {
    checkPhotosExist(request.db, submitChecklist.getPhotoKeys(request.body));
    const visit = applyStep(submitChecklist, request, request.body.visitId, request.body);
    return { ...request.db.submissions.put(visit.submission), visit };
  },

  'POST /photos': ({ db, user, body }) => {
    db.photos.put({ id: body.id, userId: user.id, file: body.file });
    return { id: body.id, photoKey: body.id };
  },

  'GET /photos/{id}': ({ db, params }) => db.photos.get(params.id).file,
};
