import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { MeasurementRow } from './MeasurementRow';

export function RecentMeasurements({ measurements, onEdit }) {
  const navigation = useNavigation();
  if (measurements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>Measurements</SectionLabel>
      <RowGroup>
        {measurements.map((measurement) => (
          <MeasurementRow key={measurement.id} measurement={measurement} onEdit={onEdit} />
        ))}
        <ListRow
          title="All measurements"
          titleColor={colors.body}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.measurements)}
        />
      </RowGroup>
    </>
  );
}
