import type { ReactElement, ReactNode } from 'react';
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

  if (data === undefined) {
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
