import { useWindowDimensions } from 'react-native';
import { useActionBar } from '../context/ActionBarContext';
import { MAX_FONT_SCALE } from '../theme/typography';

// From the caret to the end of a two-line error, at font scale 1.
const FIELD_ERROR_HEIGHT = 56;
// A one-row ActionBar, or a button directly below the field.
const MIN_ACTION_HEIGHT = 76;

/** The `bottomOffset` that keeps the focused field, its error and its button above the keyboard. */
export function useKeyboardBottomOffset() {
  const { fontScale } = useWindowDimensions();
  const actionBar = useActionBar();
  return (
    FIELD_ERROR_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) +
    Math.max(actionBar.height, MIN_ACTION_HEIGHT)
  );
}
