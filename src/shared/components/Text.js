import { Text as NativeText } from 'react-native';
import { bindUnits } from '../format/text';
import { colors, getMaxFontScale, textStyles } from '../theme';

const DEFAULT_COLORS = { caption: colors.secondaryText, section: colors.label };

/** `variant` is a key of textStyles. A nested Text must repeat its parent's size of variant. */
export function Text({ variant = 'body', color, align, style, children, ...textProps }) {
  const textColor = color ?? DEFAULT_COLORS[variant] ?? colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyles[variant], { color: textColor, textAlign: align }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? bindUnits(children) : children}
    </NativeText>
  );
}
