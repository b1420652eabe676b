import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { useListMeasurementsInfiniteQuery } from '@/api/measurements';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { listPagedItems, ListScreen } from '@/shared/components/ListScreen';
import { RowGroupItem } from '@/shared/components/RowGroup';
import { StackHeader } from '@/shared/components/StackHeader';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { colors } from '@/shared/theme';
import { MeasurementRow } from '../components/MeasurementRow';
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
        emptyState={
          <EmptyState
            icon={Weight}
            accent={colors.body}
            title="No measurements"
            message="Every weight and waist you log is listed here."
          >
            <Button label="Log your weight" accent={colors.body} onPress={logWeight} />
          </EmptyState>
        }
      />
      {sheet}
    </>
  );
}
