import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { FlexNotice } from '@/features/flex';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { ReadError } from '@/shared/components/QueryContent';
import { useDayQuery } from '@/shared/hooks/useDayQuery';
import { ROUTES } from '@/shared/routes';
import { colors, spacing } from '@/shared/theme';
import { IntakeRing } from './IntakeRing';

export function IntakeCard({ date }) {
  const navigation = useNavigation();
  const dayQuery = useDayQuery(date);
  const day = dayQuery.data;
  if (dayQuery.isError) {
    return <ReadError query={dayQuery} />;
  }

  return (
    <Card>
      <Columns gap={spacing.sm}>
        <IntakeRing nutrient="calories" eaten={day?.intake?.kcal} target={day?.targetKcal} />
        <IntakeRing nutrient="protein" eaten={day?.intake?.proteinG} target={day?.targetProteinG} />
      </Columns>
      {day && <FlexNotice day={day} />}
      <Button
        icon={Plus}
        label="Log food"
        accent={colors.calories}
        onPress={() => navigation.navigate(ROUTES.food)}
      />
    </Card>
  );
}
