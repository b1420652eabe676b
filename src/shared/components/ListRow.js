import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useLayoutMode } from '../hooks/useLayoutMode';
import { colors, sizes, spacing } from '../theme';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a RowGroup. `value` is a figure at its end. `badge` follows the title. `action` is a
 * second control, outside the row's own press target. Other props go to that press target.
 */
export function ListRow({
  title,
  subtitle,
  value,
  badge,
  icon,
  accent,
  titleColor,
  hasChevron = false,
  action,
  ...touchableProps
}) {
  const { isLargeText } = useLayoutMode();
  const Body = touchableProps.onPress ? Touchable : View;
  const valueText = value !== undefined && <Text variant="figure">{value}</Text>;

  return (
    <View style={[styles.row, action && styles.rowWithAction]}>
      <Body style={styles.body} {...touchableProps}>
        {icon && !isLargeText && <IconCircle icon={icon} accent={accent} size={36} />}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" color={titleColor} style={styles.title}>
              {title}
            </Text>
            {badge}
          </View>
          {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
          {isLargeText && valueText}
        </View>
        {!isLargeText && valueText}
        {hasChevron && <ChevronRight color={colors.label} size={sizes.icon} />}
      </Body>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  rowWithAction: { paddingRight: spacing.lg },
  body: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleLine: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  title: { flexShrink: 1 },
});
