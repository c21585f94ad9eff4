const DEFAULT_OPTIONS = {
  scenario: 'sample',
  // 'phone', 'tablet', 'two-phones', or 'none' to fill the window.
  frame: 'phone',
  // Device `b` has its own storage, starts empty and shares the cloud account of `a`.
  device: 'a',
  fontScale: '1',
};

/** Returns the options that the URL sets. */
export function readPreviewOptions() {
  return {
    ...DEFAULT_OPTIONS,
    ...Object.fromEntries(new URLSearchParams(location.search)),
  };
}

export function createPreviewUrl(options) {
  return `?${new URLSearchParams(options)}`;
}
