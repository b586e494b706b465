/** Design tokens. Tailwind, SVG, navigation and the widgets read them, so this file imports nothing. */
export const colors = {
  screen: '#000000',
  panel: '#0a0a0b',
  raised: '#1c1c1e',
  outline: 'rgba(255, 255, 255, 0.13)',
  divider: 'rgba(255, 255, 255, 0.07)',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  strong: '#ffffff',
  body: '#e0e0e2',
  secondary: '#8a8a8d',
  selected: '#f4f4f5',
  online: '#37d17a',
  caution: '#facc15',
  fault: '#ff5247',
  faultPanel: '#170807',
  faultText: '#ffb4ae',
  gold: '#f5b73d',
  goldPanel: '#191204',
} as const;

/** The temperature line of each miner type. */
export const typeColors = { axeos: '#5aa9ff', json_asic: '#c792ff', cgminer: '#3fd6c6' } as const;

/** React Native does not synthesize weights, so each weight is its own family. */
export const fontFamilies = {
  sans: 'SpaceGrotesk_400Regular',
  sansSemibold: 'SpaceGrotesk_600SemiBold',
  sansBold: 'SpaceGrotesk_700Bold',
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

export const fontSizes = {
  giant: 112,
  hero: 44,
  display: 34,
  screenTitle: 26,
  figure: 24,
  stackTitle: 17,
  body: 15,
  note: 14,
  detail: 12,
  label: 11,
} as const;

/** In points. */
export const layout = {
  gutter: 16,
  gridGap: 10,
  touchTarget: 44,
  /** Forms and prose are centred at this width on tablets. */
  readableWidth: 680,
  /** From this window width, the tabs move to a side rail and Fleet shows two panes. */
  wideBreakpoint: 900,
} as const;
