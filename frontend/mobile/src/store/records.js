import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { storedThings } from '@/models/storage/tables';
import { explain } from '@/utils/errors';

/** The cache between screens and services. Each area's hooks add their queries to it. */
export const records = createApi({
  reducerPath: 'records',
  baseQuery: fakeBaseQuery(),
  // Storage is local and quick, so nothing stays in memory once its screen has gone.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
  tagTypes: ['stored'],
});

const tagsFor = names =>
  storedThings(names).map(id => ({ type: 'stored', id }));

/** Reloads every query that reads one of the named things. */
export const storedChanged = names =>
  records.util.invalidateTags(tagsFor(names));

async function outcomeOf(work) {
  try {
    return { data: (await work()) ?? null };
  } catch (error) {
    return { error: { kind: error.kind, message: explain(error) } };
  }
}

const addEndpoint = (name, describe) =>
  records.injectEndpoints({ endpoints: build => ({ [name]: describe(build) }) })
    .endpoints[name];

/**
 * The hook for a service's `load(argument)`. `reads` names the tables and stored values that it depends on.
 * A committed write to any of them reloads it, so no screen has to ask.
 */
export const defineQuery = (name, load, reads) =>
  addEndpoint(name, build =>
    build.query({
      queryFn: argument => outcomeOf(() => load(argument)),
      providesTags: tagsFor(reads),
    }),
  ).useQuery;

/** `loadPage(argument, cursor)` gives `{items, nextCursor}`; a null cursor is the start, or the end. */
export const definePagedQuery = (name, loadPage, reads) =>
  addEndpoint(name, build =>
    build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: ({ queryArg, pageParam }) =>
        outcomeOf(() => loadPage(queryArg, pageParam)),
      providesTags: tagsFor(reads),
    }),
  ).useInfiniteQuery;
