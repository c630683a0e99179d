/**
 * Counts the taps on `page` from now until it reloads.
 *
 * @example
 * const getTapCount = await countTaps(page);
 * expect(await getTapCount()).toBeLessThanOrEqual(6);
 */
export async function countTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    globalThis.addEventListener(
      'pointerdown',
      () => {
        state.tapCount += 1;
      },
      { capture: true },
    );
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}
