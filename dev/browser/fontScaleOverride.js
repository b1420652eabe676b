import { Dimensions } from 'react-native';

/** A browser always reports a fontScale of 1. After a resize, layouts see `window.fontScale`. */
export function enableFontScaleOverride() {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = window.fontScale ?? 1;
  });
}
