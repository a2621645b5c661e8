export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F2EADB',
  surface: '#FBF7EE',
  surfaceVariant: '#E6DAC3',
  text: '#182A47',
  textSecondary: '#4B5A70',
  outline: '#D8CAB0',
  outlineStrong: '#877A60',
  header: '#182A47',
  onHeader: '#F6EFE2',
  onHeaderSecondary: '#B4C0D3',
  headerField: '#283D60',
  primary: '#182A47',
  onPrimary: '#F6EFE2',
  seatOccupied: '#182A47',
  accent: '#E09A3C',
  onAccent: '#14213A',
  accentText: '#8C4B0B',
  success: '#2A6340',
  successContainer: '#DBE8D5',
  warning: '#7A5106',
  warningContainer: '#F6E1B2',
  error: '#9F2D20',
  errorContainer: '#F6DAD2',
  scrim: '#080E1AA6',
  selection: '#E09A3C99',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: '#0D1522',
  surface: '#172235',
  surfaceVariant: '#223049',
  text: '#EFE7D8',
  textSecondary: '#A9B5C8',
  outline: '#2B3B56',
  outlineStrong: '#6F809C',
  header: '#1A2C4B',
  onHeader: '#F6EFE2',
  onHeaderSecondary: '#B4C0D3',
  headerField: '#2A4066',
  primary: '#EFE7D8',
  onPrimary: '#14213A',
  seatOccupied: '#3A5686',
  accent: '#E5A44F',
  onAccent: '#14213A',
  accentText: '#EDB468',
  success: '#8ACB9E',
  successContainer: '#173425',
  warning: '#EDC36E',
  warningContainer: '#3B2E10',
  error: '#F5A092',
  errorContainer: '#431F1B',
  scrim: '#03060CB8',
  selection: '#E5A44F99',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Backgrounds for initials, which are drawn in `onHeader` in both palettes. */
export const avatarColors = ['#2F4C7A', '#9A5418', '#1F5A5F', '#8A4A5A', '#55602B'] as const;

/** Scanners need dark modules on a light background, whatever the colour scheme. */
export const qrCodeColors = { foreground: '#182A47', background: '#FFFFFF' } as const;

/** The colour token behind each `tone` of text and icons. */
export const toneTokens = {
  default: 'text',
  secondary: 'textSecondary',
  accent: 'accentText',
  success: 'success',
  warning: 'warning',
  error: 'error',
  onHeader: 'onHeader',
  onHeaderSecondary: 'onHeaderSecondary',
  onHeaderAccent: 'accent',
  onAccent: 'onAccent',
  onPrimary: 'onPrimary',
} as const satisfies Record<string, keyof Colors>;

export type Tone = keyof typeof toneTokens;
