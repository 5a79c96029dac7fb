export const lightColors = {
  background: '#FAF6EF',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EBDF',
  border: '#E6DDCF',
  inputBorder: '#8F8578',
  text: '#1E1A16',
  textMuted: '#675E54',
  primary: '#1D4F45',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0EEE8',
  accent: '#F2B544',
  onAccent: '#1E1A16',
  hero: '#1D4F45',
  onHero: '#FFFFFF',
  onHeroMuted: '#C4DCD4',
  danger: '#B3261E',
  dangerContainer: '#FCE8E5',
  dangerFill: '#B3261E',
  onDangerFill: '#FFFFFF',
  severity: {
    low: { foreground: '#2C6A3F', container: '#E3F1E4' },
    medium: { foreground: '#7D5800', container: '#FDF1CF' },
    high: { foreground: '#A6430D', container: '#FDE7D6' },
    urgent: { foreground: '#B3261E', container: '#FCE8E5' },
  },
  topic: {
    car: { foreground: '#27568A', fill: '#9DBFE3', container: '#E2EDF8' },
    home: { foreground: '#A1461F', fill: '#EFB18F', container: '#FBE8DB' },
    plants: { foreground: '#2F6A3B', fill: '#A0CD9C', container: '#E4F1DF' },
    pets: { foreground: '#6C4391', fill: '#C8AFE2', container: '#EFE7F7' },
    sell: { foreground: '#7D5800', fill: '#F0C75E', container: '#FCF1D0' },
    cook: { foreground: '#A3324E', fill: '#EEA9B5', container: '#FBE5E7' },
  },
  scrim: 'rgba(20, 19, 17, 0.5)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#141311',
  surface: '#211F1C',
  surfaceMuted: '#2C2925',
  border: '#37332D',
  inputBorder: '#7D756A',
  text: '#F5EFE6',
  textMuted: '#B3A99C',
  primary: '#8FD3BF',
  onPrimary: '#0E2621',
  primaryContainer: '#1C332D',
  accent: '#F2B544',
  onAccent: '#1E1A16',
  hero: '#1D4F45',
  onHero: '#FFFFFF',
  onHeroMuted: '#C4DCD4',
  danger: '#FFA198',
  dangerContainer: '#3B1C19',
  dangerFill: '#A32119',
  onDangerFill: '#FFFFFF',
  severity: {
    low: { foreground: '#9BD7A8', container: '#1C2F21' },
    medium: { foreground: '#F0CB6B', container: '#342A12' },
    high: { foreground: '#FFB585', container: '#3A2314' },
    urgent: { foreground: '#FFA198', container: '#3B1C19' },
  },
  topic: {
    car: { foreground: '#A5C8EE', fill: '#3F638C', container: '#1A2635' },
    home: { foreground: '#F4B492', fill: '#8C4F30', container: '#33211A' },
    plants: { foreground: '#A6D7A3', fill: '#3F7045', container: '#1B2B1D' },
    pets: { foreground: '#D0B7EC', fill: '#66498A', container: '#292035' },
    sell: { foreground: '#F0CB6B', fill: '#7E6220', container: '#302813' },
    cook: { foreground: '#F4ADBA', fill: '#8C3F51', container: '#341C22' },
  },
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A text colour and the background that it is legible on. */
export interface Tone {
  foreground: string;
  container: string;
}

export type TopicColors = Colors['topic']['car'];
