export { fontAssets } from './fontAssets';
export { surfaces } from './surfaces';
export { colors, createTint, durationsMs, radii, sizes, spacing } from './tokens';
export { fontFamilies, getMaxFontScale, textStyles } from './typography';
