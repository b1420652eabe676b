import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet } from 'react-native';
import { DisclaimerCard } from '@/features/settings';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { ROUTES } from '@/shared/routes';
import { colors, spacing } from '@/shared/theme';
import logo from '../../../../assets/logo.png';
import { StepTitle } from './StepTitle';

export function Welcome({ onAccept }) {
  const navigation = useNavigation();
  const { isNarrow, isLargeText } = useLayoutMode();
  // Where the disclaimer does not fit on the screen, the buttons follow it, so that it is seen first.
  const hasFixedButtons = !isNarrow && !isLargeText;
  const buttons = (
    <>
      <Button label="I understand, set up my plan" onPress={onAccept} />
      <Button
        variant="plain"
        accent={colors.secondaryText}
        label="Import backup"
        onPress={() => navigation.navigate(ROUTES.importBackup)}
      />
    </>
  );

  return (
    <Screen footer={hasFixedButtons && buttons}>
      <Image source={logo} alt="Leeway" style={styles.logo} />
      <StepTitle
        title="Lose fat, build muscle, leave room for life."
        subtitle="Leeway keeps your food, training and progress together. No account, and everything stays on your phone."
      />
      <DisclaimerCard />
      {!hasFixedButtons && buttons}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { height: 72, marginTop: spacing.xl, width: 72 },
});
