const MAX_PAGE_SIZE = 2000;

/** Resolves to the items of every page of a list route. */
export async function fetchAllPages(api, url, { params, signal } = {}) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(url, {
      params: { limit: MAX_PAGE_SIZE, ...params, cursor },
      signal,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
