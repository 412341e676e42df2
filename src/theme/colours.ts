export const lightColours = {
  ground: '#EEF3F7',
  card: '#FFFFFF',
  line: '#D8E1E9',
  outline: '#76889A',
  scrim: 'rgba(4, 14, 24, 0.6)',

  header: '#0B2942',
  onHeader: '#FFFFFF',

  sky: '#DCEEFB',
  sea: '#4FA3DF',
  unpainted: '#E9EEF2',

  text: '#0F2233',
  muted: '#4C6073',

  primary: '#0A62A3',
  primaryWash: '#E1EFFA',
  onPrimary: '#FFFFFF',

  success: '#11683F',
  successWash: '#E0F4E9',
  warning: '#7A4A00',
  warningWash: '#FFF1D6',
  danger: '#B3261E',
  dangerWash: '#FDECEA',
};

export type Colours = typeof lightColours;
export type ColourName = keyof Colours;

/** Colours that have a matching pale `…Wash` to sit on. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger';

export const darkColours: Colours = {
  ...lightColours,

  ground: '#08141F',
  card: '#12263A',
  line: '#253D54',
  outline: '#6F879D',

  sky: '#6C90AE',
  sea: '#1F5C8C',

  text: '#EEF4F9',
  muted: '#A7BACB',

  primary: '#6DBDF5',
  primaryWash: '#163752',
  onPrimary: '#06192A',

  success: '#72DBA4',
  successWash: '#0F3527',
  warning: '#FFCB70',
  warningWash: '#3B2B0C',
  danger: '#FF9C94',
  dangerWash: '#451B1A',
};
