export const colors = {
  background: '#FFFFFF',
  fill: '#F2F2F2',
  border: '#CCCCCC',
  divider: '#E6E6E6',
  text: '#333333',
  secondaryText: '#666666',
  /** Text and icons on a picture, a primary button or a dark bar. */
  inverse: '#FFFFFF',
  /** For icons only: as text it misses WCAG AA. */
  accent: '#FF6347',
  accentText: '#C93A20',
  accentFill: '#FFF0EC',
  primary: '#1F6FA5',
  sage: '#C9DCAA',
  sageFill: '#F3F8EB',
  info: '#C4E0E5',
  infoFill: '#EAF4F6',
  success: '#1E7E34',
  successFill: '#EAF5EC',
  warning: '#7A5200',
  warningFill: '#FFF4D6',
  danger: '#C0392B',
  dangerFill: '#FDF0EE',
  transparent: 'transparent',
  scrim: 'rgba(0, 0, 0, 0.45)',
} as const;

/** From clear to dark, so that white text stays readable at the foot of any picture. */
export const pictureShade = [
  'rgba(0, 0, 0, 0)',
  'rgba(0, 0, 0, 0.5)',
  'rgba(0, 0, 0, 0.78)',
] as const;

export type ColorName = keyof typeof colors;
