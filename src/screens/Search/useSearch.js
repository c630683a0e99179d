import { useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export const MIN_TERM_LENGTH = 3;
const MAX_TERM_LENGTH = 80;

function isSearchable(text) {
  return [...text.replace(/\s/g, '')].length >= MIN_TERM_LENGTH;
}

/** `term` is the debounced text, or null while it is too short. `fieldProps` go to SearchField. */
export function useSearch() {
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(text.trim());
  const hasTerm = isSearchable(text) && isSearchable(debouncedText);
  return {
    term: hasTerm ? debouncedText : null,
    isTooShort: text.trim() !== '' && !isSearchable(text),
    clearText: () => setText(''),
    fieldProps: {
      value: text,
      onChangeText: setText,
      maxLength: MAX_TERM_LENGTH,
    },
  };
}
