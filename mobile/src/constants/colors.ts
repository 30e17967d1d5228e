export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'accent' | 'neutral';

export type ToneColors = {
  /** Text and icons, on `tint` or on any surface. */
  text: string;
  /** Background of pills, tiles and notices. */
  tint: string;
  /** Filled shapes that carry `onPrimary` text or icons. */
  solid: string;
};

export type Colors = Record<Tone, ToneColors> & {
  background: string;
  card: string;
  inset: string;
  /** Tracks, disabled buttons, skeletons and incoming chat bubbles. */
  muted: string;
  text: string;
  textSecondary: string;
  divider: string;
  inputBorder: string;
  /** Focus rings, avatars and unselected chart bars. */
  primarySoft: string;
  header: string;
  headerGradient: readonly [string, string];
  /** An unselected control on a header. */
  headerControl: string;
  /** Text and icons on a header, a gradient or a `solid` colour. */
  onPrimary: string;
  /** Decorative shapes on a header or a gradient. */
  onPrimaryFaint: string;
  /** Text and icons on an `onPrimary` background. */
  primaryOnWhite: string;
  backdrop: string;
  star: string;
};

export const lightColors: Colors = {
  primary: { text: '#0068D8', tint: '#EFF6FF', solid: '#006DE2' },
  success: { text: '#0A7854', tint: '#ECFDF5', solid: '#0A7854' },
  warning: { text: '#C2410C', tint: '#FFF7ED', solid: '#C2410C' },
  error: { text: '#D11212', tint: '#FEE9E9', solid: '#D11212' },
  accent: { text: '#7C3AED', tint: '#F5F3FF', solid: '#7C3AED' },
  neutral: { text: '#5B697E', tint: '#F1F5F9', solid: '#5B697E' },
  background: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  muted: '#E4EAF1',
  text: '#1E293B',
  textSecondary: '#5B697E',
  divider: '#E2E8F0',
  inputBorder: '#8596AE',
  primarySoft: '#C7E0FE',
  header: '#006DE2',
  headerGradient: ['#006DE2', '#0056B3'],
  headerControl: '#0056B3',
  onPrimary: '#FFFFFF',
  onPrimaryFaint: 'rgba(255, 255, 255, 0.1)',
  primaryOnWhite: '#0068D8',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  star: '#D97706',
};

export const darkColors: Colors = {
  primary: { text: '#66B2FF', tint: '#12304F', solid: '#006DE2' },
  success: { text: '#5EE0AE', tint: '#0F2E24', solid: '#0A7854' },
  warning: { text: '#FDBA74', tint: '#3B2A12', solid: '#C2410C' },
  error: { text: '#FF9B9B', tint: '#421C1C', solid: '#D11212' },
  accent: { text: '#C4B5FD', tint: '#2E2352', solid: '#7C3AED' },
  neutral: { text: '#A8B0BC', tint: '#323235', solid: '#5B697E' },
  background: '#121212',
  card: '#242424',
  inset: '#1E1E1E',
  muted: '#323235',
  text: '#FFFFFF',
  textSecondary: '#A8B0BC',
  divider: '#38383A',
  inputBorder: '#8596AE',
  primarySoft: '#1B4573',
  header: '#0B3E7A',
  headerGradient: ['#0F4C94', '#0A3568'],
  headerControl: '#082E5B',
  onPrimary: '#FFFFFF',
  onPrimaryFaint: 'rgba(255, 255, 255, 0.08)',
  primaryOnWhite: '#0068D8',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  star: '#FBBF24',
};

/** For surfaces that ignore the theme: QR codes, the camera view and the photo viewer. */
export const fixedColors = { white: '#FFFFFF', black: '#000000', ink: '#1E293B' } as const;
