export const colors = {
  indigo: '#1D1283',
  signIn: '#2819B3',
  action: '#492ED1',
  accent: '#E20062',
  page: '#FFFFFF',
  panel: '#F7F7F7',
  border: '#DDDDDD',
  /** The outline of a control, at 3:1 against the page. */
  outline: '#8A8A8A',
  skeleton: '#E6E6E6',
  text: '#333333',
  textMuted: '#555555',
  placeholder: '#6B6B6B',
  black: '#000000',
  onDark: '#FFFFFF',
  onDarkMuted: '#D9D4FF',
  onDarkTint: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** Behind white text on a picture, at 4.5:1 even if the picture is white. */
  overPicture: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(29, 18, 131, 0.3)',
  transparent: 'transparent',
  success: '#176B36',
  warning: '#7F4F00',
  danger: '#B3261E',
} as const;

/** For drawing on photos. */
export const inks = {
  magenta: '#FF1F7D',
  yellow: '#FFD60A',
  cyan: '#19D3FF',
} as const;

/** A text colour and the tint that it is readable on. */
export const tones = {
  neutral: { text: colors.textMuted, tint: '#EDEDED' },
  action: { text: colors.action, tint: '#EEEBFC' },
  accent: { text: '#B8004F', tint: '#FDE8F1' },
  info: { text: '#0B5A9E', tint: '#E4F0FB' },
  teal: { text: '#0A6468', tint: '#DFF4F4' },
  success: { text: colors.success, tint: '#E3F5E9' },
  warning: { text: colors.warning, tint: '#FFF1D6' },
  danger: { text: colors.danger, tint: '#FCEAE8' },
} as const;

export type Tone = keyof typeof tones;

export const stepTones = {
  draft: 'neutral',
  relate: 'info',
  experiment: 'warning',
  verify: 'accent',
  expand: 'teal',
  review: 'action',
  done: 'success',
  archived: 'neutral',
} as const satisfies Record<string, Tone>;
