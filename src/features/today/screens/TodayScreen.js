import { BackupReminder } from '@/features/backup';
import { PlanFlexLink } from '@/features/flex';
import { UsualFoodsRow } from '@/features/food';
import { WeightTrendCard } from '@/features/progress';
import { ReviewBanner } from '@/features/review';
import { TodayWorkoutCard } from '@/features/training';
import { Columns } from '@/shared/components/Columns';
import { DayHeader } from '@/shared/components/DayHeader';
import { Screen } from '@/shared/components/Screen';
import { WeekSelector } from '@/shared/components/WeekSelector';
import { formatDate, getRelativeDayName } from '@/shared/format/dates';
import { useCurrentDate, useSelectedDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { IntakeCard } from '../components/IntakeCard';

export function TodayScreen() {
  const currentDate = useCurrentDate();
  const date = useSelectedDate();
  const { isNarrow } = useLayoutMode();
  // A long title would push the date buttons onto a second line of a small phone.
  const title =
    isNarrow && date !== currentDate
      ? formatDate(date, 'ccc')
      : (getRelativeDayName(date, currentDate) ?? formatDate(date, 'ccc d'));

  return (
    <Screen header={<DayHeader title={title} />}>
      <WeekSelector />
      <IntakeCard date={date} />
      <UsualFoodsRow date={date} />
      <Columns>
        <TodayWorkoutCard date={date} />
        <WeightTrendCard date={date} />
      </Columns>
      <ReviewBanner />
      <PlanFlexLink />
      <BackupReminder />
    </Screen>
  );
}
