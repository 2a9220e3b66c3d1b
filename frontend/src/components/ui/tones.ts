import type { ColorName } from '../../styles';
import type { IconName } from './icon';

export const TONES = {
  neutral: { fill: 'fill', ink: 'text', icon: 'information-outline' },
  info: { fill: 'info', ink: 'text', icon: 'information-outline' },
  success: {
    fill: 'successFill',
    ink: 'success',
    icon: 'check-circle-outline',
  },
  warning: { fill: 'warningFill', ink: 'warning', icon: 'alert-outline' },
  danger: { fill: 'dangerFill', ink: 'danger', icon: 'alert-circle-outline' },
  accent: {
    fill: 'accentFill',
    ink: 'accentText',
    icon: 'information-outline',
  },
} as const satisfies Record<
  string,
  { fill: ColorName; ink: ColorName; icon: IconName }
>;

export type Tone = keyof typeof TONES;
