/** A message shows its tone by an icon as well as by color. */
export const TONE_ICONS = {
  secondary: 'information',
  primary: 'information',
  accent: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};
