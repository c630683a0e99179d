import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FarmFilterButton } from '../../components/FarmFilterButton';
import { SearchField } from '../../components/SearchField';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TERM_LENGTH } from './useSearch';

/** The field of a `useSearch` result, beside the farm filter. */
export function SearchBar({ label, search, scope, onChangeScope }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row gap-2`}>
        <SearchField
          label={label}
          placeholder="Code, farm or animal"
          style={tw`flex-1`}
          {...search.fieldProps}
        />
        <FarmFilterButton
          scope={scope}
          onChange={onChangeScope}
          style={tw`max-w-2/5`}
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
