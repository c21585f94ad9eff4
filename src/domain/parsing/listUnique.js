/** Like lodash's uniq, which takes quadratic time below 200 items; a common word can name that many projects. */
export function listUnique(items) {
  return Array.from(new Set(items));
}
