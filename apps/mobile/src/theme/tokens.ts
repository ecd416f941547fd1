import type { TextStyle } from 'react-native'

export const LIGHT_COLORS = {
  page: '#ffffff',
  surface: '#ffffff',
  field: '#f5f5f5',
  selectedSegment: '#ffffff',
  border: '#e8e8e8',
  divider: '#f0f0f0',
  outline: '#949494',
  text: '#1a1a1a',
  secondary: '#666a71',
  brand: '#00a870',
  onBrand: '#ffffff',
  accent: '#007d53',
  onAccent: '#ffffff',
  accentTint: '#e8f7f0',
  late: '#b91c1c',
  lateTint: '#fbe5e5',
  soon: '#af5109',
  soonTint: '#faecdc',
  info: '#1d5fd0',
  infoTint: '#e7f0fe',
  backdrop: '#00000066',
}
export type Colors = typeof LIGHT_COLORS
export type ColorName = keyof Colors

export const DARK_COLORS: Colors = {
  page: '#232328',
  surface: '#27272c',
  field: '#1c1c21',
  selectedSegment: '#34343b',
  border: '#3a3a42',
  divider: '#323238',
  outline: '#949494',
  text: '#ececef',
  secondary: '#aeaeb5',
  brand: '#00a870',
  onBrand: '#ffffff',
  accent: '#00c875',
  onAccent: '#10231b',
  accentTint: '#1c4234',
  late: '#ff9b9b',
  lateTint: '#4a2528',
  soon: '#f5b971',
  soonTint: '#46351f',
  info: '#8ab8ff',
  infoTint: '#233550',
  backdrop: '#000000a6',
}

export const TONES = {
  neutral: { foreground: 'secondary', background: 'field' },
  accent: { foreground: 'accent', background: 'accentTint' },
  late: { foreground: 'late', background: 'lateTint' },
  soon: { foreground: 'soon', background: 'soonTint' },
  info: { foreground: 'info', background: 'infoTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>
export type Tone = keyof typeof TONES

export const TEXT_VARIANTS = {
  tabTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  section: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22 },
  detail: { fontSize: 13, lineHeight: 18 },
  pill: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>
export type TextVariant = keyof typeof TEXT_VARIANTS

export const RADIUS = { tile: 8, control: 10, card: 12, composer: 14, sheet: 16, capsule: 999 }
export const GUTTER = 16
export const TOUCH_TARGET = 44
export const CONTENT_MAX_WIDTH = 760
export const WIDE_MIN_WIDTH = 900
export const FLOATING_SHADOW = '0 8px 28px #00000033'
