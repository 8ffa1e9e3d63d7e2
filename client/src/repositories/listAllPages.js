/** One result set crosses the native bridge whole, so it has to stay small. */
const PAGE_SIZE = 2000;

/** Calls `onPage` with each result of `loadPage({limit, offset})`, in order. */
export async function readAllPages(loadPage, onPage) {
  let offset = 0;
  let page;
  do {
    page = await loadPage({limit: PAGE_SIZE, offset});
    offset += page.length;
    onPage(page);
  } while (page.length === PAGE_SIZE);
}

/** Concatenates the results of `loadPage({limit, offset})` up to the last page. */
export async function listAllPages(loadPage) {
  const records = [];
  await readAllPages(loadPage, page => records.push(...page));
  return records;
}
