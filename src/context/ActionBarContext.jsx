import { createContext, useContext, useMemo, useState } from 'react';

const ActionBarContext = createContext({ height: 0, setHeight: () => {} });

/** Shares the measured height of a Screen's ActionBar with its scrolling body. */
export function ActionBarProvider({ children }) {
  const [height, setHeight] = useState(0);
  const actionBar = useMemo(() => ({ height, setHeight }), [height]);
  return <ActionBarContext value={actionBar}>{children}</ActionBarContext>;
}

/** @returns {{height: number, setHeight: (height: number) => void}} `height` excludes the bottom inset. */
export function useActionBar() {
  return useContext(ActionBarContext);
}
