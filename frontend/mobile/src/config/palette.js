// Plain values, so that widgets and the PDF can share them without loading the UI kit.
export const brand = {
  forest: '#2C6E49',
  leaf: '#4C956C',
  cream: '#F2E8CF',
  red: '#D62828',
};

export const lightColors = {
  primary: brand.forest,
  onPrimary: '#FFFFFF',
  primaryContainer: '#C9DBD0',
  onPrimaryContainer: '#12301F',
  secondary: brand.leaf,
  background: '#FFFFFF',
  onSurface: '#17201B',
  surfaceVariant: '#F1F5F2',
  onSurfaceVariant: '#526058',
  outline: '#74897D',
  outlineVariant: '#D5E0D9',
  // A shade under the brand red, which falls short of 4.5:1 on cards.
  error: '#C42222',
  errorContainer: '#FDECEA',
  onErrorContainer: '#7A1414',
  warning: '#7A5600',
  warningContainer: '#F8F1DF',
  hero: brand.forest,
  onHero: '#FFFFFF',
  onHeroVariant: '#DCEBE2',
  accent: brand.cream,
};

export const darkColors = {
  primary: '#80C89E',
  onPrimary: '#0B2415',
  primaryContainer: '#264A36',
  onPrimaryContainer: '#D3EEDD',
  secondary: brand.leaf,
  background: '#0E1310',
  onSurface: '#E6ECE8',
  surfaceVariant: '#19211C',
  onSurfaceVariant: '#A0AFA6',
  outline: '#66796E',
  outlineVariant: '#2C3831',
  error: '#FF8A80',
  errorContainer: '#3A1917',
  onErrorContainer: '#FFDAD6',
  warning: '#EBC46A',
  warningContainer: '#2E2714',
  hero: '#1E4932',
  onHero: '#FFFFFF',
  onHeroVariant: '#CFE3D7',
  accent: brand.cream,
};
