export const TONES = [
  'background',
  'shadow',
  'dark',
  'light',
  'bandEdge',
  'band',
  'farSkin',
  'farMuscle',
  'skin',
  'definition',
  'muscle',
] as const;

export type Tone = (typeof TONES)[number];

export const COLORS: Record<Tone | 'floor', string> = {
  background: '#1B1B19',
  floor: '#262623',
  shadow: '#42413D',
  dark: '#55544F',
  light: '#7C7A73',
  bandEdge: '#3A706C',
  band: '#569A94',
  farSkin: '#A19E95',
  farMuscle: '#B9842A',
  skin: '#ECE9E1',
  definition: '#C6C2B8',
  muscle: '#FFB020',
};
