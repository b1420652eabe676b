import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { colors, spacing } from '@/shared/theme';

const ICON_SIZE = 22;
// iOS has no accessibility trait for a tab, so VoiceOver would not announce it as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const Tab = memo(function Tab({ tab: { name, title, icon: Icon }, isSelected, onSelect }) {
  const color = isSelected ? colors.text : colors.label;
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon color={color} size={ICON_SIZE} />
      <Text variant="tabLabel" color={color}>
        {title}
      </Text>
    </Touchable>
  );
});

export function TabBar({ tabs, selectedIndex, onSelect }) {
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <Tab key={tab.name} tab={tab} isSelected={index === selectedIndex} onSelect={onSelect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderTopColor: colors.outline,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  tab: { alignItems: 'center', flex: 1, gap: 3, paddingBottom: 6, paddingTop: spacing.sm },
});
