import Notice from './Notice';

/** The `error` of a `useAction`, or nothing. */
export default function FailureNotice({ error }) {
  return error ? <Notice tone="error" message={error} /> : null;
}
