import type {ColorName} from '../constants/theme';

/** The background and text colors of badges, notices, icon circles and buttons. */
export const TONES = {
  neutral: {className: 'bg-muted', color: 'secondary'},
  accent: {className: 'bg-accent', color: 'on-accent'},
  success: {className: 'bg-success-soft', color: 'success'},
  warning: {className: 'bg-warning-soft', color: 'warning'},
  danger: {className: 'bg-danger-soft', color: 'danger'},
  info: {className: 'bg-info-soft', color: 'info'},
  onBrand: {className: 'bg-on-brand/15', color: 'on-brand'},
} satisfies Record<string, {className: string; color: ColorName}>;

export type Tone = keyof typeof TONES;
