export type BadgePalette = { rim: string; face: string; motif: string; highlight: string };

const white = '#FFFFFF';
const amber = '#FFC24B';

/** Earned badges look the same in both themes and in a shared image. */
export const badgePalettes = {
  blue: { rim: '#8CC2FF', face: '#006DE2', motif: white, highlight: amber },
  green: { rim: '#7FE3BB', face: '#0A7854', motif: white, highlight: amber },
  violet: { rim: '#C4B5FD', face: '#7C3AED', motif: white, highlight: amber },
  orange: { rim: '#FDBA74', face: '#C2410C', motif: white, highlight: '#FFDD8F' },
  gold: { rim: amber, face: '#14294B', motif: white, highlight: amber },
} as const satisfies Record<string, BadgePalette>;

export const lockedBadgePalettes = {
  light: { rim: '#E2E8F0', face: '#F1F5F9', motif: '#9AA8BC', highlight: '#C5CEDB' },
  dark: { rim: '#38383A', face: '#2C2C2E', motif: '#737B87', highlight: '#50555E' },
} as const satisfies Record<string, BadgePalette>;
