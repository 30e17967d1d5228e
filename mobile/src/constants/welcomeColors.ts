/** The welcome artwork is drawn on the brand gradient, so it is the same in both themes. */
export const welcomeColors = {
  white: '#FFFFFF',
  halo: 'rgba(255, 255, 255, 0.08)',
  shadow: 'rgba(2, 28, 66, 0.25)',
  ink: '#14294B',
  blue: '#006DE2',
  sky: '#A9D2FF',
  mist: '#E3EFFC',
  coral: '#FF7A59',
  amber: '#FFC24B',
  darkAmber: '#E8992A',
  wheat: '#FBDDA4',
  mint: '#5EE0AE',
  green: '#0A7854',
  paleGreen: '#DDF7EA',
} as const;
