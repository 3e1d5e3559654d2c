const TEXT_STATES = ['default', 'large-text'];

/** Answers each write with `handleRoute`, so that the server is unchanged when the steps run again. */
function interceptChanges(handleRoute) {
  return (page) =>
    page.route(/\/api\/(visits|submissions|photos|tasks|office-logs)/, (route) =>
      route.request().method() === 'GET' ? route.fallback() : handleRoute(route),
    );
}

const holdChanges = interceptChanges(() => {});
const refuseChanges = interceptChanges((route) =>
  route.fulfill({
    status: 403,
    json: { code: 'forbidden', message: 'You’re not allowed to do this.', fields: {} },
  }),
);
const disconnectNetwork = (page) => page.context().setOffline(true);

module.exports = { disconnectNetwork, holdChanges, refuseChanges, TEXT_STATES };
