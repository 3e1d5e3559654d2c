/** Returns a scene's `url`: `pattern` with `:id` replaced by the first record of `listPath`. */
function createRecordUrl(pattern, listPath) {
  return async ({ admin }) => pattern.replace(':id', (await admin.get(listPath)).items[0].id);
}

const createVisitUrl = (pattern, filter) =>
  createRecordUrl(pattern, `/visits?${filter}&sort=-scheduledStart`);

const createPersonUrl = (pattern) => createRecordUrl(pattern, '/users?search=jonas');

async function getInvitedPersonUrl({ admin }) {
  await admin.post('/auth/invite', {
    invitees: [{ email: 'ada.lind@example.com', name: 'Ada Lind' }],
  });
  return createRecordUrl('/admin/people/:id', '/users?search=ada.lind')({ admin });
}

module.exports = { createPersonUrl, createRecordUrl, createVisitUrl, getInvitedPersonUrl };
