import { useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { toggleValue } from '../utils/selection';
import { matchesSearch } from '../utils/text';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { SelectionMark } from './SelectionMark';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 6;

/**
 * @typedef {object} PickerOption
 * @property {*} value
 * @property {string} label
 * @property {string} [subtitle]
 * @property {string} [keywords] Searched but not shown.
 * @property {import('react').ElementType} [icon]
 * @property {import('react').ReactNode} [leading]
 */

/** The search box and virtualised options of PickerSheet, which documents the props. */
export function PickerList({
  options,
  value,
  onChange,
  isMultiple = false,
  isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH,
  searchPlaceholder,
  emptyMessage = 'There is nothing to choose from yet.',
}) {
  const { tw } = useTheme();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(option =>
    matchesSearch(query, option.label, option.subtitle, option.keywords),
  );

  function renderOption({ item: option }) {
    const isSelected = isMultiple
      ? value.includes(option.value)
      : value === option.value;
    return (
      <ListRow
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.subtitle}
        icon={option.icon}
        leading={option.leading}
        trailing={
          <SelectionMark isChecked={isSelected} isRound={!isMultiple} />
        }
        hasChevron={false}
        onPress={() =>
          onChange(isMultiple ? toggleValue(value, option.value) : option.value)
        }
      />
    );
  }

  return (
    <>
      {isSearchable && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={searchPlaceholder}
        />
      )}
      <FlatList
        ref={listRef}
        data={matchingOptions}
        renderItem={renderOption}
        keyExtractor={option => String(option.value)}
        ItemSeparatorComponent={Divider}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        // The viewport can end exactly at a row, which hides that more rows follow.
        persistentScrollbar
        onLayout={() =>
          listRef.current?.getScrollResponder()?.flashScrollIndicators()
        }
        // A fixed height keeps the search box still while the matches change.
        style={tw.style('-mx-5 grow-0', isSearchable && 'h-105')}
        contentContainerStyle={tw`px-5`}
        ListEmptyComponent={
          <AppText tone="muted" style={tw`py-8 text-center`}>
            {options.length > 0
              ? `Nothing matches “${query.trim()}”.`
              : emptyMessage}
          </AppText>
        }
      />
    </>
  );
}
