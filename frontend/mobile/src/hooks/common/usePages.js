import { useMemo } from 'react';

/** A paged query's `items` so far, with whatever else its first page carries. */
export default function usePages(query) {
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  return { ...pages?.[0], query, items };
}
