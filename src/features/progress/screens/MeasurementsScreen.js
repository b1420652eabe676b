import Plus from 'lucide-react-native/icons/plus';
import { useListMeasurementsInfiniteQuery } from '@/api/measurements';
import { IconButton } from '@/shared/components/IconButton';
import { listPagedItems, ListScreen } from '@/shared/components/ListScreen';
import { RowGroupItem } from '@/shared/components/RowGroup';
import { StackHeader } from '@/shared/components/StackHeader';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { colors } from '@/shared/theme';
import { MeasurementRow } from '../components/MeasurementRow';
import { NoMeasurements } from '../components/NoMeasurements';
import { useMeasurementSheet } from '../hooks/useMeasurementSheet';

export function MeasurementsScreen() {
  const query = useListMeasurementsInfiniteQuery();
  const measurements = listPagedItems(query);
  const { sheet, logWeight, editMeasurement } = useMeasurementSheet(useCurrentDate());

  return (
    <>
      <ListScreen
        header={
          <StackHeader title="Measurements">
            <IconButton icon={Plus} accent={colors.body} label="Log weight" onPress={logWeight} />
          </StackHeader>
        }
        query={query}
        items={measurements}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === measurements.length - 1}>
            <MeasurementRow measurement={item} onEdit={editMeasurement} />
          </RowGroupItem>
        )}
        emptyState={<NoMeasurements onLogWeight={logWeight} />}
      />
      {sheet}
    </>
  );
}
