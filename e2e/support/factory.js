const { randomUUID } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { createApiClient } = require('./apiClient.js');

const SITE_POSITION = { lat: 52.24, lng: -0.9 };
const PHOTO_PATH = path.join(__dirname, 'photo.jpg');
const METERS_PER_DEGREE = 111195;

/** Returns a browser geolocation `distanceM` north of `position`. */
function offsetPosition(position, distanceM, accuracy = 10) {
  return {
    latitude: position.lat + distanceM / METERS_PER_DEGREE,
    longitude: position.lng,
    accuracy,
  };
}

/** Creates records on `server`. Users are inserted directly; the rest goes through the API. */
function createFactory(server) {
  const apiUrl = `${server.url}/api`;
  let userCount = 0;
  let adminPromise;

  /** Resolves to the user with `password`, and with `api`, a client that is signed in as them. */
  async function createUser({ name = `Employee ${++userCount}`, ...overrides } = {}) {
    const email = `${name.toLowerCase().replace(/[^a-z0-9]+/g, '.')}@example.com`;
    const user = { name, email, password: randomUUID(), role: 'employee', ...overrides };
    const [id] = await server.insertUsers([user]);
    if (user.active === false) {
      return { ...user, id };
    }
    const credentials = { email: user.email, password: user.password };
    const { accessToken } = await createApiClient(apiUrl).post('/auth/login', credentials);
    return { ...user, id, accessToken, api: createApiClient(apiUrl, accessToken) };
  }

  function getAdmin() {
    adminPromise ??= createUser({ name: 'Sam Reid', role: 'admin' });
    return adminPromise;
  }

  async function postAsAdmin(url, body) {
    return (await getAdmin()).api.post(url, body);
  }

  function createSite(overrides) {
    const site = { name: 'Riverside Pharmacy', address: '48 Mill Lane', ...SITE_POSITION };
    return postAsAdmin('/sites', { ...site, ...overrides });
  }

  function createTemplate(overrides) {
    const items = [{ label: 'Is the display stocked?', type: 'bool', required: true }];
    return postAsAdmin('/templates', { name: 'Store check', items, ...overrides });
  }

  /** Plans a visit, by default in five minutes at a new site with a new template. */
  async function createVisit({ assignee, site, template, ...overrides }) {
    const { id: templateId, version: templateVersion } = template ?? (await createTemplate());
    return postAsAdmin('/visits', {
      id: randomUUID(),
      assigneeId: assignee.id,
      siteId: (site ?? (await createSite())).id,
      templateId,
      templateVersion,
      scheduledStart: new Date(Date.now() + 5 * 60_000),
      ...overrides,
    });
  }

  /** Verifies and starts `visit` as `user`. `verification` overrides the fix at the site. */
  async function startVisit(user, visit, verification) {
    const fix = { lat: visit.site.lat, lng: visit.site.lng, accuracyM: 10, verifiedAt: new Date() };
    await user.api.post(`/visits/${visit.id}/verification`, { ...fix, ...verification });
    return user.api.post(`/visits/${visit.id}/start`, { startedAt: new Date() });
  }

  /** Takes `visit` through every step. By default it answers Yes to each yes/no item. */
  async function completeVisit(user, visit, { verification, answers } = {}) {
    await startVisit(user, visit, verification);
    const { items } = await user.api.get(
      `/templates/${visit.templateId}/versions/${visit.templateVersion}`,
    );
    const yesNoItems = items.filter((item) => item.type === 'bool');
    return user.api.post('/submissions', {
      id: randomUUID(),
      visitId: visit.id,
      submittedAt: new Date(),
      answers: answers ?? yesNoItems.map((item) => ({ itemId: item.id, value: true })),
    });
  }

  /** Resolves to the `photoKey`. */
  async function uploadPhoto(user) {
    const form = new FormData();
    form.append('id', randomUUID());
    form.append('file', new Blob([readFileSync(PHOTO_PATH)], { type: 'image/jpeg' }), 'photo.jpg');
    return (await user.api.post('/photos', form)).photoKey;
  }

  return {
    getAdmin,
    createUser,
    createSite,
    createTemplate,
    createVisit,
    startVisit,
    completeVisit,
    uploadPhoto,
  };
}

module.exports = { createFactory, offsetPosition, PHOTO_PATH, SITE_POSITION };
