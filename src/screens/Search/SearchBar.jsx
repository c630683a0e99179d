import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FarmFilterButton } from '../../components/FarmFilterButton';
import { SearchField } from '../../components/SearchField';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TERM_LENGTH } from './useSearch';

// The window width at which the long placeholder fits, at a font scale of 1.
const MIN_WIDE_WIDTH = 385;

/** The field of a `useSearch` result, beside the farm filter. */
export function SearchBar({ label, search, scope, onChangeScope }) {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH * fontScale;
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row gap-2`}>
        <SearchField
          label={label}
          placeholder={isWide ? 'Code, farm, animal' : 'Search'}
          style={tw`flex-1`}
          {...search.fieldProps}
        />
        <FarmFilterButton
          scope={scope}
          onChange={onChangeScope}
          style={tw`max-w-40`}
        />
      </View>
      {search.isTooShort && (
        <AppText variant="caption" tone="muted" aria-live="polite">
          {`Type at least ${MIN_TERM_LENGTH} characters to search.`}
        </AppText>
      )}
    </View>
  );
}
