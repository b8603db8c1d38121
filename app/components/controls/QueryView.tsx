import type { ReactElement, ReactNode } from 'react';
import { hasCode } from '../../api/errors';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import StaleNotice from './StaleNotice';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

export default function QueryView<Data>({
  query,
  isEmpty,
  empty,
  children,
}: Props<Data>): ReactElement {
  const { data, error } = query;
  const retry = (): void => void query.refetch();

  // A record that was withdrawn or deleted must not linger from the cache.
  if (data === undefined || hasCode(error, 'not_found')) {
    return error && !query.isFetching ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <>
      <StaleNotice error={error} onRetry={retry} />
      {isEmpty?.(data) ? empty : children(data)}
    </>
  );
}
