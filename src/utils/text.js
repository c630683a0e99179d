/** formatCount(2, 'sample') is "2 samples"; pass `plural` for an irregular noun. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the truthy parts, given as arguments or as one array, with " · ". */
export function joinDetails(...parts) {
  return parts.flat().filter(Boolean).join(' · ');
}

function normalizeForSearch(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** True when every word of `query` occurs in one of `fields`, ignoring case, accents and apostrophes. */
export function matchesSearch(query, ...fields) {
  const searchableText = normalizeForSearch(fields.flat().join(' '));
  return normalizeForSearch(query)
    .split(/\s+/)
    .every(word => searchableText.includes(word));
}

/** Gives each order code in `text` non-breaking hyphens, so that a code stays on one line. */
export function preventCodeBreaks(text) {
  return text.replace(/\b[A-Z]+-\d{4}-\d{6,}/g, code =>
    code.replace(/-/g, '\u2011'),
  );
}
