export const colors = {
  page: '#0A0B0E',
  card: '#15171C',
  input: '#20232B',
  outline: '#2B2F38',
  backdrop: '#000000B3',

  text: '#F4F5F7',
  secondaryText: '#AAB0BC',
  label: '#8D94A2',

  calories: '#FF7A66',
  protein: '#74A2FF',
  carbs: '#FFBA52',
  fat: '#C598FF',
  body: '#4FDB94',
  training: '#45D3E3',
  flex: '#FF92CF',
  error: '#FF6B6B',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 };

export const radii = { input: 12, button: 16, card: 20, sheet: 28, full: 999 };

export const sizes = { touchTarget: 44, control: 52, iconSmall: 16, icon: 20 };

export const durationsMs = { medium: 220, long: 300 };

/** Returns the six-digit hex `color` at `opacity`; the default is the tint of an accent. */
export function createTint(color, opacity = 0.12) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
