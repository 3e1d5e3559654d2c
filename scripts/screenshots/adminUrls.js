/** Returns a scene's `url`: `pattern` with `:id` replaced by the first record of `listPath`. */
function createRecordUrl(pattern, listPath) {
  return async ({ admin }) => pattern.replace(':id', (await admin.get(listPath)).items[0].id);
}

const createVisitUrl = (pattern, filter) =>
  createRecordUrl(pattern, `/visits?${filter}&sort=-scheduledStart`);

const createPersonUrl = (pattern) => createRecordUrl(pattern, '/users?search=jonas');

module.exports = { createPersonUrl, createRecordUrl, createVisitUrl };
