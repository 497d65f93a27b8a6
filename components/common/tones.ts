import type {ColorRole} from '../../assets/colors/palette';

export const TONE_COLORS = {
  info: {content: 'primary', fill: 'tint'},
  neutral: {content: 'action', fill: 'surface'},
  success: {content: 'success', fill: 'successBackground'},
  warning: {content: 'warning', fill: 'warningBackground'},
  danger: {content: 'danger', fill: 'dangerBackground'},
} satisfies Record<string, {content: ColorRole; fill: ColorRole}>;

export type ColorTone = keyof typeof TONE_COLORS;
