import { HttpError } from '../HttpError.js';

const listRecords = (collection) => ({ items: collection.list(), nextCursor: null });
const createCsvFile = () => new Blob(['"Person"\r\n'], { type: 'text/csv' });

export const routes = {
  'GET /reports/summary': ({ db }) => {
    const [summary] = db.reportSummaries.list();
    if (!summary) {
      throw new HttpError(404, 'not_found', 'The memory server has no reportSummaries record.');
    }
    return { totals: summary.totals, days: summary.days };
  },
  'GET /reports/people': ({ db }) => listRecords(db.personRates),
  'GET /reports/sites': ({ db }) => listRecords(db.siteRates),
  'GET /reports/distances': ({ db }) => listRecords(db.personDistances),
  'GET /exports/visits': createCsvFile,
  'GET /exports/answers': createCsvFile,
  'GET /exports/distances': createCsvFile,
  'GET /visits/{id}/report': () => new Blob(['%PDF-1.4'], { type: 'application/pdf' }),
};
