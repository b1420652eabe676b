import { StyleSheet } from 'react-native';
import { ScreenIntro } from '@/shared/components/ScreenIntro';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { spacing } from '@/shared/theme';

export function StepTitle({ title, subtitle }) {
  const { isNarrow } = useLayoutMode();
  return (
    <ScreenIntro
      title={title}
      titleVariant={isNarrow ? 'title' : 'largeTitle'}
      style={styles.intro}
    >
      {subtitle}
    </ScreenIntro>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.sm, marginTop: spacing.md },
});
