import { buildDashboard } from '../../../test/factories/dashboard';
import { createPage } from '../collection';

// Nothing is derived here: a test stores the dashboard, and gives visits their `reviewKinds`.
export const routes = {
  'GET /dashboard': ({ db }) => db.dashboard.list()[0] ?? buildDashboard(),

  'GET /dashboard/active-staff': ({ db }) =>
    createPage(db.users.list((user) => user.role === 'employee')),

  'GET /review-items': ({ db, query }) => {
    const items = db.visits
      .list((visit) => visit.reviewKinds?.length > 0)
      .map((visit) => ({ occurredAt: visit.scheduledStart, ...visit, kinds: visit.reviewKinds }));
    const kinds = items.flatMap((item) => item.kinds);
    const deletionRequests = db.users.list((user) => user.deletionRequestedAt);
    return {
      ...createPage(items.filter((item) => !query.kind || item.kinds.includes(query.kind))),
      deletionRequests,
      totalCount: items.length + deletionRequests.length,
      kindCounts: Object.fromEntries(
        kinds.map((kind) => [kind, kinds.filter((other) => other === kind).length]),
      ),
    };
  },

  'POST /visits/{id}/review': ({ db, params }) => {
    db.visits.update(params.id, { reviewKinds: [] });
  },
};
