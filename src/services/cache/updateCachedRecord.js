function updateList(records, recordId, update, shouldInsert) {
  const index = records.findIndex((record) => record.id === recordId);
  if (index === -1 && !shouldInsert) {
    return records;
  }
  const record = update(records[index]);
  if (index === -1) {
    return record ? [...records, record] : records;
  }
  return record ? records.toSpliced(index, 1, record) : records.toSpliced(index, 1);
}

function updateData(data, recordId, update, shouldInsert) {
  if (Array.isArray(data)) {
    return updateList(data, recordId, update, shouldInsert);
  }
  if (Array.isArray(data.items)) {
    const items = updateList(data.items, recordId, update, shouldInsert);
    return items === data.items ? data : { ...data, items };
  }
  if (Array.isArray(data.pages)) {
    const containsRecord = (page) => page.items?.some((record) => record.id === recordId);
    const pageIndex = Math.max(0, data.pages.findIndex(containsRecord));
    const page = updateData(data.pages[pageIndex], recordId, update, shouldInsert);
    return page === data.pages[pageIndex]
      ? data
      : { ...data, pages: data.pages.toSpliced(pageIndex, 1, page) };
  }
  return data.id === recordId ? (update(data) ?? data) : data;
}

/**
 * Updates one record in every cached query of `resource`, whether the query holds the record, an
 * array, `{items}` or pages. Lists keyed `[resource, 'mine', ...]` also gain a record that they
 * lack, so their hooks must filter by range or status when they render.
 *
 * @param {(record: object | undefined) => object | null | undefined} update Null removes.
 */
export async function updateCachedRecord(queryClient, resource, recordId, update) {
  // A response that is already in flight may predate the change.
  await queryClient.cancelQueries({ queryKey: [resource] });
  for (const [queryKey, data] of queryClient.getQueriesData({ queryKey: [resource] })) {
    const nextData = data && updateData(data, recordId, update, queryKey[1] === 'mine');
    if (nextData !== data) {
      queryClient.setQueryData(queryKey, nextData);
    }
  }
}
