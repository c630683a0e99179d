import { memo } from 'react';
import { FlatList } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import { useTheme } from '../../context/ThemeContext';
import { useKeyboardBottomOffset } from '../../hooks/useKeyboardBottomOffset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { AnalyteListRow } from './AnalyteListRow';
import { findNextInputIndex } from './analyteRows';
import { useRowFocus } from './useRowFocus';

function ListScrollView(scrollProps) {
  const bottomOffset = useKeyboardBottomOffset();
  return (
    <KeyboardAwareScrollView bottomOffset={bottomOffset} {...scrollProps} />
  );
}

const renderScrollView = scrollProps => <ListScrollView {...scrollProps} />;

// Not FlashList: it recycles views, which would hand the focused input to another sample.
export const AnalyteList = memo(function AnalyteList({
  rows,
  draftStore,
  refetch,
}) {
  const { tw } = useTheme();
  const pullToRefresh = usePullToRefresh(refetch);
  const { rowFocus, listProps } = useRowFocus();
  return (
    <FlatList
      {...listProps}
      data={rows}
      keyExtractor={row => row.sample.id}
      renderItem={({ item, index }) => (
        <AnalyteListRow
          row={item}
          index={index}
          nextIndex={findNextInputIndex(rows, index)}
          draftStore={draftStore}
          rowFocus={rowFocus}
        />
      )}
      windowSize={7}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={renderScrollView}
      contentContainerStyle={tw`p-4`}
      refreshControl={<ThemedRefreshControl {...pullToRefresh} />}
    />
  );
});
