import {ErrorView} from '../ErrorView/ErrorView';
import {SkeletonList} from '../Skeleton/Skeleton';

/**
 * Renders the state of a `useLiveQuery` result. `children` is a function of
 * its data. `empty`, if given, replaces it when the data is null or `[]`.
 */
export function QueryView({
  query,
  skeleton = <SkeletonList />,
  empty,
  children,
}) {
  const {data, error, isLoading, reload} = query;
  if (error) {
    return <ErrorView error={error} onRetry={reload} />;
  }
  if (isLoading) {
    return skeleton;
  }
  const isEmpty = Array.isArray(data) ? data.length === 0 : !data;
  return isEmpty && empty ? empty : children(data);
}
