import { View } from 'react-native';
import { isAccessDenied, normalizeError } from '../api/errors';
import { useTheme } from '../context/ThemeContext';
import { ConnectionBanner } from './ConnectionBanner';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

/**
 * Fills a Screen below its header with the state of a query: skeleton, error
 * with Retry, or content. Content stays under a banner while offline or after a
 * failed refresh, unless the server has denied access to it.
 *
 * @example
 * <QueryView query={orderQuery}>
 *   {order => <ScrollScreen {...pullToRefresh}>…</ScrollScreen>}
 * </QueryView>
 *
 * @param {object} props
 * @param {object} props.query The result of an RTK Query hook.
 * @param {import('react').ReactNode} [props.skeleton] Rendered inside the gutter.
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function QueryView({ query, skeleton = <SkeletonList />, children }) {
  const { tw } = useTheme();
  // `data` would keep the previous argument's result while the new one loads.
  const { currentData, isFetching, refetch } = query;
  const error = query.error && normalizeError(query.error);

  if (currentData !== undefined && !(error && isAccessDenied(error))) {
    return (
      <View style={tw`flex-1`}>
        <ConnectionBanner
          error={error}
          isRetrying={isFetching}
          onRetry={refetch}
        />
        {children(currentData)}
      </View>
    );
  }
  if (error && !isFetching) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return <View style={tw`flex-1 overflow-hidden p-4`}>{skeleton}</View>;
}
