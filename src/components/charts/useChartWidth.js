import { useState } from 'react';

// The width inside a card on the narrowest phone. Used until the first layout.
const INITIAL_WIDTH = 254;

/** Returns the width of the view that receives the returned `onLayout`. */
export function useChartWidth() {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  // A screen that is covered by another one can report a width of 0.
  return [width, event => setWidth(event.nativeEvent.layout.width || width)];
}
