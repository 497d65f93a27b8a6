/** The map looks the same in both themes. */
export const mapColors = {
  background: '#0E2A3D',
  gridLine: '#1F3B4E',
  zone: '#FFB627',
  driver: '#2F9BFF',
  label: '#FFFFFF',
  labelBackground: '#0E2A3DCC',
  control: '#344C5C',
};

export const lightColors = {
  header: '#047683',
  onHeader: '#FFFFFF',
  counter: '#FFFFFF',
  primary: '#047683',
  onPrimary: '#FFFFFF',
  action: '#0A3D66',
  onAction: '#FFFFFF',
  /** Marks the zone and selections. Too light for text on `surface`. */
  accent: '#FFB627',
  accentOnAction: '#FFB627',
  background: '#F1F5F6',
  surface: '#FFFFFF',
  tint: '#E0F0F2',
  artworkBackground: '#E0F0F2',
  text: '#12262F',
  textMuted: '#51666F',
  border: '#DAE3E6',
  /** The outline of an input, which must stay visible in sunlight. */
  inputBorder: '#7F929A',
  success: '#1B7038',
  successBackground: '#E1F4E6',
  warning: '#7A4B00',
  warningBackground: '#FFF1D2',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerBackground: '#FDE7E5',
  scrim: '#06141AA6',
  shadow: '#12262F14',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  header: '#0B3138',
  onHeader: '#FFFFFF',
  counter: '#FFB627',
  primary: '#5CC8D4',
  onPrimary: '#06222A',
  action: '#5CC8D4',
  onAction: '#06222A',
  accent: '#FFB627',
  accentOnAction: '#06222A',
  background: '#0A161B',
  surface: '#14252C',
  tint: '#173840',
  artworkBackground: '#8FB4BA',
  text: '#E8F1F3',
  textMuted: '#9DB2BA',
  border: '#263B43',
  inputBorder: '#5D757E',
  success: '#7BD99A',
  successBackground: '#14361F',
  warning: '#FFCB66',
  warningBackground: '#3B2C0B',
  danger: '#FF9D94',
  onDanger: '#451815',
  dangerBackground: '#451815',
  scrim: '#000000B3',
  shadow: '#00000040',
};
