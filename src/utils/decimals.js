/** The decimal places of the first decimal number in `text`: 2 for "Negative ≤ 0.20", 0 for "44–159". */
export function countDecimalPlaces(text) {
  return text.match(/\.(\d+)/)?.[1].length ?? 0;
}

/** Pads `number` to `decimalPlaces` without rounding it: "0.20" for 0.2, and "0.195" for 0.195. */
export function padDecimals(number, decimalPlaces) {
  const padded = number.toFixed(decimalPlaces);
  return Number(padded) === number ? padded : String(number);
}
