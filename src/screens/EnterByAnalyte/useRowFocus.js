import { useMemo, useRef } from 'react';

/**
 * Moves the focus between the inputs of a FlatList, by row index. A row that is
 * not mounted is scrolled into view, and takes the focus when it mounts.
 */
export function useRowFocus() {
  const listRef = useRef(null);
  const rowFocus = useMemo(() => {
    const inputs = new Map();
    let pendingIndex = null;
    return {
      registerInput(index, input) {
        inputs.set(index, input);
        if (input && index === pendingIndex) {
          pendingIndex = null;
          input.focus();
        }
      },
      focusRow(index) {
        if (inputs.get(index)) {
          inputs.get(index).focus();
        } else {
          pendingIndex = index;
          listRef.current.scrollToIndex({ index, viewPosition: 0.3 });
        }
      },
    };
  }, []);

  function handleScrollToIndexFailed({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength });
  }

  return {
    rowFocus,
    listProps: {
      ref: listRef,
      onScrollToIndexFailed: handleScrollToIndexFailed,
    },
  };
}
