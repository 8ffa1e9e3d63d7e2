/** One result set crosses the native bridge whole, so it has to stay small. */
const PAGE_SIZE = 2000;

/** Concatenates the results of `loadPage({limit, offset})` up to the last page. */
export async function listAllPages(loadPage) {
  const records = [];
  let page;
  do {
    page = await loadPage({limit: PAGE_SIZE, offset: records.length});
    records.push(...page);
  } while (page.length === PAGE_SIZE);
  return records;
}
