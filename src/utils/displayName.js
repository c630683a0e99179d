const HONORIFIC_PATTERN = /^(dr|mr|mrs|ms|prof)\.?\s+/i;

/** The first name, or the whole `displayName` if it starts with an honorific. */
export function getShortName(displayName) {
  return HONORIFIC_PATTERN.test(displayName)
    ? displayName
    : displayName.split(' ')[0];
}

/** The first letters of the first and the last name. */
export function getInitials(displayName) {
  const letters = displayName
    .replace(HONORIFIC_PATTERN, '')
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  const lastLetter = letters.length > 1 ? letters[letters.length - 1] : '';
  return (letters[0] + lastLetter).toUpperCase();
}
