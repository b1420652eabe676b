import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { FlexNotice } from '@/features/flex';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { ReadError } from '@/shared/components/QueryContent';
import { useDayQuery } from '@/shared/hooks/useDayQuery';
import { useDeferredWhileHidden } from '@/shared/hooks/useDeferredWhileHidden';
import { ROUTES } from '@/shared/routes';
import { colors, spacing } from '@/shared/theme';
import { IntakeRing } from './IntakeRing';

const LogFoodButton = memo(function LogFoodButton() {
  const navigation = useNavigation();
  return (
    <Button
      icon={Plus}
      label="Log food"
      accent={colors.calories}
      onPress={() => navigation.navigate(ROUTES.food)}
    />
  );
});

export function IntakeCard({ date }) {
  const dayQuery = useDayQuery(date);
  const day = useDeferredWhileHidden(dayQuery.data);
  if (dayQuery.isError) {
    return <ReadError query={dayQuery} />;
  }

  return (
    <Card>
      <Columns gap={spacing.sm}>
        <IntakeRing nutrient="calories" eaten={day?.intake?.kcal} target={day?.targetKcal} />
        <IntakeRing nutrient="protein" eaten={day?.intake?.proteinG} target={day?.targetProteinG} />
      </Columns>
      {day && <FlexNotice adjustments={day.flexAdjustments} />}
      <LogFoodButton />
    </Card>
  );
}
