/** The same in both themes: the mark, drawings and deep-water panels. */
const brand = {
  white: '#FFFFFF',
  mist: '#D7EDFA',
  sky: '#3FB9F2',
  lagoon: '#1F9BDB',
  sea: '#0A6FAE',
  abyss: '#073A5A',
  navy: '#06283D',
  black: '#000000',
  amberFill: '#F2A413',
  sun: '#D9730D',
  scrim: 'rgba(3, 16, 26, 0.6)',
  shadow: 'rgba(3, 16, 26, 0.28)',
};

export const lightTheme = {
  ...brand,
  bar: '#3FB9F2',
  onBar: '#06283D',
  action: '#0A6FAE',
  onAction: '#FFFFFF',
  page: '#FFFFFF',
  panel: '#EAF4FA',
  water: '#8DD4F7',
  hairline: '#D5E2EA',
  fieldEdge: '#7C93A3',
  text: '#06283D',
  quiet: '#51687A',
  green: '#0B7A43',
  greenGround: '#E2F5EA',
  amber: '#8A5200',
  amberGround: '#FFF1D6',
  red: '#B3261E',
  redGround: '#FDE7E5',
};

export type Theme = typeof lightTheme;
export type ThemeColor = keyof Theme;

export const darkTheme: Theme = {
  ...brand,
  bar: '#0B3550',
  onBar: '#FFFFFF',
  action: '#3FB9F2',
  onAction: '#06283D',
  page: '#08131B',
  panel: '#12232F',
  water: '#246A8E',
  hairline: '#233947',
  fieldEdge: '#5B7485',
  text: '#F2F8FB',
  quiet: '#9DB2C2',
  green: '#5FD69A',
  greenGround: '#10301F',
  amber: '#FFC45C',
  amberGround: '#3A2A08',
  red: '#FF9A90',
  redGround: '#421612',
};

/** A status colour and the ground that it is readable on. */
export const TONES = {
  neutral: {ink: 'quiet', ground: 'panel'},
  info: {ink: 'action', ground: 'panel'},
  green: {ink: 'green', ground: 'greenGround'},
  amber: {ink: 'amber', ground: 'amberGround'},
  red: {ink: 'red', ground: 'redGround'},
} as const satisfies Record<string, {ink: ThemeColor; ground: ThemeColor}>;
export type Tone = keyof typeof TONES;
