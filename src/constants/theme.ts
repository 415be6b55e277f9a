import type { TextStyle } from 'react-native';

export const colors = {
  background: '#141413',
  surface: '#21211F',
  surfaceRaised: '#2E2D2A',
  surfaceHighlight: '#45443F',
  surfaceEdge: '#191917',
  divider: '#31302D',
  display: '#090908',
  displayBorder: '#2A2722',
  mediaBackground: '#1B1B19',
  text: '#F4F2EC',
  textMuted: '#A09D95',
  outline: '#6E6C66',
  accent: '#FFB020',
  accentHighlight: '#FFD37F',
  accentMuted: '#B07C1E',
  accentTrack: '#33260C',
  accentEdge: '#A86C00',
  onAccent: '#1D1303',
  success: '#62C37A',
  successTrack: '#1E3524',
  personalRecord: '#8FC7FF',
  personalRecordTrack: '#1C2E40',
  danger: '#FF6B5E',
  dangerTrack: '#3A1C18',
  barShaft: '#55544F',
  barSleeve: '#7C7A73',
  plateRed: '#E5484D',
  plateBlue: '#3E7BFA',
  plateYellow: '#F2CE3D',
  plateGreen: '#46A758',
  plateWhite: '#ECE9E1',
  plateSteel: '#A9A7A1',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const fonts = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
  display: 'Doto_900Black',
} as const;

const displayStyle = { fontFamily: fonts.display, textTransform: 'uppercase' } as const;

/** Doto's period and colon look like a plus sign, so weights never use a `display` role. */
export const typography = {
  titleLarge: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 27 },
  subheading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  displayLarge: { ...displayStyle, fontSize: 52, lineHeight: 56 },
  displayHeading: { ...displayStyle, fontSize: 40, lineHeight: 44 },
  displayMedium: { ...displayStyle, fontSize: 18, lineHeight: 22 },
  displayLabel: { ...displayStyle, fontSize: 15, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, input: 16, card: 20, sheet: 30, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 58, buttonEdge: 4, thumbnail: 46 } as const;

/** Below this window height, screens use their compact layout. */
export const SHORT_SCREEN_HEIGHT = 740;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;
