export type Tone =
  'primary' | 'neutral' | 'waiting' | 'success' | 'danger' | 'withdrawn';

interface ToneColors {
  /** Stripes and borders. */
  strong: string;
  fill: string;
  /** Readable on `fill`, on the surface and on the page. */
  text: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  isDark: boolean;
  page: string;
  surface: string;
  text: string;
  muted: string;
  line: string;
  fieldBorder: string;
  solid: string;
  onSolid: string;
  scrim: string;
  shadow: string;
}

export const light: Palette = {
  isDark: false,
  page: '#F8F9FA',
  surface: '#FFFFFF',
  text: '#333333',
  muted: '#5A5A7C',
  line: '#E3E3EC',
  fieldBorder: '#8E8EA5',
  solid: '#5550E6',
  onSolid: '#FFFFFF',
  scrim: 'rgba(24, 24, 44, 0.5)',
  shadow: '0 2px 8px rgba(60, 60, 110, 0.12)',
  primary: {strong: '#6C67FA', fill: '#ECEBFE', text: '#4E49DB'},
  neutral: {strong: '#B5B5C2', fill: '#EFEFF4', text: '#52526F'},
  waiting: {strong: '#FD7E14', fill: '#FFF0E1', text: '#96470A'},
  success: {strong: '#3ECF8E', fill: '#E0F8ED', text: '#11693F'},
  danger: {strong: '#DD514C', fill: '#FCE9E8', text: '#AE2A25'},
  withdrawn: {strong: '#C354F2', fill: '#F7E8FD', text: '#8321AD'},
};

export const dark: Palette = {
  isDark: true,
  page: '#14141D',
  surface: '#21212F',
  text: '#F0F0F5',
  muted: '#B0B0C8',
  line: '#38384C',
  fieldBorder: '#7C7C96',
  solid: '#A7A4FC',
  onSolid: '#17154A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.4)',
  primary: {strong: '#8581FB', fill: '#312F63', text: '#BDBBFD'},
  neutral: {strong: '#74748C', fill: '#323244', text: '#CACADA'},
  waiting: {strong: '#FD7E14', fill: '#452B15', text: '#FFBA80'},
  success: {strong: '#3ECF8E', fill: '#173C2D', text: '#84E4B8'},
  danger: {strong: '#E5645F', fill: '#482225', text: '#FFAAA6'},
  withdrawn: {strong: '#C354F2', fill: '#3E2350', text: '#E4B2FA'},
};
