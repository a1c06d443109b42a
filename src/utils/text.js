// Single spaces are not matched, so most text needs no replacement.
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

export const collapseWhitespace = text =>
  text.replace(IRREGULAR_WHITESPACE, ' ').trim();
