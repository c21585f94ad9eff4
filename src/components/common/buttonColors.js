/** The palette keys of each variant of Button and IconButton. */
export const BUTTON_COLORS = {
  primary: { content: 'onPrimary', background: 'primary' },
  tint: { content: 'primary', background: 'primaryTint' },
  neutral: { content: 'text', background: 'inset' },
  danger: { content: 'danger', background: 'dangerTint' },
  inverse: { content: 'primary', background: 'onPrimary' },
  plain: { content: 'primary', background: 'transparent' },
  plainMuted: { content: 'textSecondary', background: 'transparent' },
  plainDanger: { content: 'danger', background: 'transparent' },
};
