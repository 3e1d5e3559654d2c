export const routes = {
  'POST /route': ({ body }) => ({
    isEstimate: true,
    legs: body.siteIds.slice(body.origin ? 0 : 1).map((_, index) => ({
      distanceM: 2400 * (index + 1),
      durationMinutes: 8 * (index + 1),
      points: [],
    })),
  }),
};
