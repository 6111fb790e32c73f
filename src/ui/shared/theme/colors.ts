const FIXED_COLORS = {
  horn: '#FBBF24',
  onHorn: '#2B1A00',
  hornShadow: '#FBBF2455',
  heroStart: '#047857',
  heroMiddle: '#064E3B',
  heroEnd: '#083B36',
  heroTint: '#FFFFFF1A',
  heroProgress: '#6EE7B7',
  onHero: '#FFFFFF',
  onHeroMuted: '#BBF7E0',
  onAvatar: '#0B1220',
  switchTrack: '#10B981',
  switchThumb: '#FFFFFF',
  awayOutcome: '#38BDF8',
  shadow: '#0B122040',
  scrim: '#020617B3',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#0B1220',
  card: '#162033',
  control: '#222F47',
  divider: '#27354D',
  connector: '#4B5C7A',
  text: '#F8FAFC',
  muted: '#9AA9BF',
  onGlowMuted: '#C9D4E3',
  primary: '#34D399',
  onPrimary: '#04251A',
  primaryTint: '#34D39922',
  accent: '#FBBF24',
  accentTint: '#FBBF2422',
  live: '#FB7185',
  liveTint: '#FB718522',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#F1F5F9',
  card: '#FFFFFF',
  control: '#E6ECF3',
  divider: '#E2E8F0',
  connector: '#A8B5C7',
  text: '#0F172A',
  muted: '#55657B',
  onGlowMuted: '#475569',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryTint: '#10B9811C',
  accent: '#92400E',
  accentTint: '#FBBF2438',
  live: '#BE123C',
  liveTint: '#F43F5E18',
};

export const AVATAR_COLORS = [
  '#6EE7B7',
  '#FDA4AF',
  '#FCD34D',
  '#7DD3FC',
  '#C4B5FD',
  '#FDBA74',
  '#BEF264',
  '#F0ABFC',
];

export const TONES = {
  neutral: { foreground: 'muted', background: 'control' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  live: { foreground: 'live', background: 'liveTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
