import type { Colors, Tone } from '../../theme';

export const statusColors = {
  neutral: { background: 'surfaceVariant', text: 'secondary' },
  success: { background: 'successContainer', text: 'success' },
  warning: { background: 'warningContainer', text: 'warning' },
  error: { background: 'errorContainer', text: 'error' },
} as const satisfies Record<string, { background: keyof Colors; text: Tone }>;

export type StatusTone = keyof typeof statusColors;
