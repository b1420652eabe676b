const REGULAR = { width: 390, height: 844, insets: { top: 47, bottom: 34 }, keyboardHeight: 290 };

// `keyboardHeight` is taken off the viewport in scenes that have `hasKeyboard`.
// Scaled text cannot be scaled back, so 'large-text' stays last.
export const VARIANTS = {
  regular: REGULAR,
  narrow: { width: 320, height: 568, insets: { top: 20, bottom: 0 }, keyboardHeight: 216 },
  wide: { ...REGULAR, width: 430, height: 932 },
  'large-text': { ...REGULAR, width: 375, height: 812, fontScale: 2 },
};
