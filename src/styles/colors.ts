const headerColors = {
  onHeader: '#ffffff',
  onHeaderSecondary: '#c7d2fe',
  headerFill: '#ffffff29',
  accent: '#fbbf24',
  onAccent: '#0f172a',
  scrim: '#05040fa6',
};

export const lightColors = {
  ...headerColors,
  background: '#f8f9fc',
  card: '#ffffff',
  inset: '#eef0f8',
  border: '#e2e8f0',
  text: '#0f172a',
  textSecondary: '#475569',
  textTertiary: '#56657b',
  primary: '#4338ca',
  onPrimary: '#ffffff',
  dream: '#6d28d9',
  vision: '#0369a1',
  word: '#9a4508',
  scripture: '#0f6b63',
  needsPrayer: '#be185d',
  inProgress: '#4338ca',
  fulfilled: '#046c4e',
  error: '#b91c1c',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...headerColors,
  background: '#0a0d1a',
  card: '#1a1d2e',
  inset: '#252940',
  border: '#2b3147',
  text: '#f8f9fc',
  textSecondary: '#cbd5e1',
  textTertiary: '#94a3b8',
  primary: '#a5b4fc',
  onPrimary: '#0f172a',
  dream: '#c4b5fd',
  vision: '#7dd3fc',
  word: '#fcd34d',
  scripture: '#5eead4',
  needsPrayer: '#f9a8d4',
  inProgress: '#a5b4fc',
  fulfilled: '#6ee7b7',
  error: '#f87171',
};

export const headerGradient = ['#0a081c', '#1e1b4b', '#312e81'] as const;

/** Returns a `#rrggbb` color at 13% opacity. */
export function getTint(color: string): string {
  return `${color}21`;
}
