import { ErrorState } from './ErrorState.js';
import { Skeleton } from './Skeleton.js';

/** Renders the loading or error state of a `useLiveQuery` result, or `children(data)`. */
export function QueryBoundary({ query, skeleton = <Skeleton />, children }) {
  if (query.error) return <ErrorState error={query.error} onRetry={query.retry} />;
  return query.isLoading ? skeleton : children(query.data);
}
