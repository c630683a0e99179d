import { RefreshControl } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/**
 * Other props go to RefreshControl: on Android, ScrollView passes it its style and children.
 * @param {{isRefreshing: boolean, onRefresh: () => void}} props
 */
export function ThemedRefreshControl({ isRefreshing, ...controlProps }) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      {...controlProps}
    />
  );
}
