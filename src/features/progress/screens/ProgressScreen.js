import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';
import { useGetProgressQuery } from '@/api/progress';
import { ImportHistoryLink } from '@/features/history-import';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { ReadError, Skeleton } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TabHeader } from '@/shared/components/TabHeader';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { colors } from '@/shared/theme';
import { MaintenanceSection } from '../components/MaintenanceSection';
import { NoMeasurements } from '../components/NoMeasurements';
import { RecentMeasurements } from '../components/RecentMeasurements';
import { RecompositionCard } from '../components/RecompositionCard';
import { TrendCard } from '../components/TrendCard';
import { WeeklyAveragesCard } from '../components/WeeklyAveragesCard';
import { useInitialWeekCount } from '../hooks/useInitialWeekCount';
import { useMeasurementSheet } from '../hooks/useMeasurementSheet';

const RANGE_OPTIONS = [4, 12, 26].map((value) => ({ value, label: `${value} weeks` }));
const SKELETON_HEIGHTS = { summary: 126, chart: 294 };

function ProgressContent({ query, onLogWeight, onEditMeasurement }) {
  const progress = query.data;
  // What follows the weight chart is mostly off the screen, so it mounts after that chart is drawn.
  const showsLowerSections = useDeferredValue(Boolean(progress), false);
  if (query.isError) {
    return <ReadError query={query} />;
  }
  if (!progress) {
    return (
      <>
        <Skeleton height={SKELETON_HEIGHTS.summary} />
        <Skeleton height={SKELETON_HEIGHTS.chart} />
        <Skeleton height={SKELETON_HEIGHTS.chart} />
      </>
    );
  }

  const { range, weight, waist, recentMeasurements } = progress;
  return (
    <>
      {recentMeasurements.length === 0 ? (
        <NoMeasurements onLogWeight={onLogWeight} />
      ) : (
        <>
          <RecompositionCard progress={progress} />
          <TrendCard name="Weight" dimension="weight" series={weight} range={range} />
          {showsLowerSections ? (
            <TrendCard name="Waist" dimension="length" series={waist} range={range} />
          ) : (
            <Skeleton height={SKELETON_HEIGHTS.chart} />
          )}
        </>
      )}
      {!weight.change && <ImportHistoryLink topic="progress" />}
      {showsLowerSections && (
        <>
          <MaintenanceSection />
          <WeeklyAveragesCard weight={weight} waist={waist} />
          <RecentMeasurements measurements={recentMeasurements} onEdit={onEditMeasurement} />
        </>
      )}
    </>
  );
}

export function ProgressScreen() {
  const currentDate = useCurrentDate();
  const [weekCount, setWeekCount] = useState(useInitialWeekCount());
  const query = useGetProgressQuery({ weekCount, currentDate });
  const { sheet, logWeight, editMeasurement } = useMeasurementSheet(currentDate);
  const { isNarrow, isLargeText } = useLayoutMode();
  const HeaderButton = isNarrow || isLargeText ? IconButton : Button;

  return (
    <Screen
      header={
        <TabHeader title="Progress">
          <HeaderButton
            variant="neutral"
            icon={Plus}
            accent={colors.body}
            label="Log weight"
            onPress={logWeight}
          />
        </TabHeader>
      }
    >
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={weekCount}
        onChange={setWeekCount}
      />
      <ProgressContent query={query} onLogWeight={logWeight} onEditMeasurement={editMeasurement} />
      {sheet}
    </Screen>
  );
}
