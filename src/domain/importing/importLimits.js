export const IMPORT_LIMITS = {
  lineCount: 5000,
  characterCount: 12_000_000,
  // Far above the longest valid row; it bounds the work that one row can cause.
  rowLength: 50_000,
};
