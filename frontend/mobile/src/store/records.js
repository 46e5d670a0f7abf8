import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** The cache between screens and services. Each area adds its endpoints with `addEndpoints`. */
export const records = createApi({
  reducerPath: 'records',
  baseQuery: fakeBaseQuery(),
  // Storage is local and quick, so nothing stays in memory once its screen has gone.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
  tagTypes: ['stored'],
});

const tagsFor = names => names.map(id => ({ type: 'stored', id }));

/** Reloads every query that reads one of the named things. */
export const storedChanged = names =>
  records.util.invalidateTags(tagsFor(names));

async function outcomeOf(work) {
  try {
    return { data: (await work()) ?? null };
  } catch ({ message }) {
    return { error: { message } };
  }
}

/**
 * `reads` names what a service call depends on: tables, 'settings', 'entitlement' or 'account'.
 * A committed write to any of them reloads it, so no screen has to ask.
 */
export const addEndpoints = describe =>
  records.injectEndpoints({
    endpoints: build =>
      describe({
        query: (load, reads) =>
          build.query({
            queryFn: argument => outcomeOf(() => load(argument)),
            providesTags: tagsFor(reads),
          }),

        /** `loadPage(argument, cursor)` gives `{items, nextCursor}`; a null cursor is the start, or the end. */
        pages: (loadPage, reads) =>
          build.infiniteQuery({
            infiniteQueryOptions: {
              initialPageParam: null,
              getNextPageParam: page => page.nextCursor,
            },
            queryFn: ({ queryArg, pageParam }) =>
              outcomeOf(() => loadPage(queryArg, pageParam)),
            providesTags: tagsFor(reads),
          }),
      }),
  });
