import {
  useCreateFlexEventMutation,
  useEditFlexEventMutation,
  useGetFlexBudgetQuery,
} from '@/api/flexEvents';
import { DEFAULT_FLEX_EVENT_NAME, hasEventStarted } from '@/domain/flexEvent';
import { createFlexPreview } from '@/domain/flexPreview';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { formatWeekdayDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { colors } from '@/shared/theme';
import { CancelEventButton } from '../components/CancelEventButton';
import { PreviewCard } from '../components/PreviewCard';
import { ScheduleFields } from '../components/ScheduleFields';
import { describeShortfall } from '../descriptions';
import { useFlexEventForm } from '../hooks/useFlexEventForm';

const PREVIEW_HEIGHT = 286;

/** Plans a new occasion, or edits the route's `event`, an item of listUpcomingEvents. */
export function FlexEventEditorScreen({ route }) {
  const event = route.params?.event;
  const { haptics } = usePlatform();
  const currentDate = useCurrentDate();
  const budgetQuery = useGetFlexBudgetQuery({ currentDate });
  const [createFlexEvent] = useCreateFlexEventMutation();
  const [editFlexEvent] = useEditFlexEventMutation();
  const { form, draft, changeDraft } = useFlexEventForm(event);
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const budget = budgetQuery.data;
  const preview = budget && createFlexPreview({ draft, eventId: event?.id, budget, currentDate });
  const isEditable = !event || !hasEventStarted(event, currentDate);
  const shortfall = event && describeShortfall(event);

  async function saveEvent(input) {
    const { error } = await (event
      ? editFlexEvent({ id: event.id, input })
      : createFlexEvent({ input }));
    if (error) {
      return;
    }
    haptics.notifyCompleted();
    leaveScreen();
  }

  return (
    <Screen
      hasInputs
      header={<StackHeader title="Flex" />}
      footer={
        <Button
          label="Save occasion"
          accent={colors.flex}
          disabled={preview?.violations.length > 0}
          onPress={form.handleSubmit(saveEvent)}
        />
      }
    >
      <Text variant="title" role="heading">
        {event ? 'Edit occasion' : 'Plan an occasion'}
      </Text>
      {shortfall && <Notice accent={colors.flex}>{shortfall}</Notice>}
      <TextField
        form={form}
        name="name"
        nextName={isEditable ? 'extraKcal' : undefined}
        label="Name"
        placeholder={DEFAULT_FLEX_EVENT_NAME}
      />
      {isEditable ? (
        <ScheduleFields form={form} draft={draft} preview={preview} onChangeDraft={changeDraft} />
      ) : (
        <Notice>
          {`You’ve started saving for ${formatWeekdayDate(event.date, currentDate)}, so the date and calories are fixed.`}
        </Notice>
      )}
      <QueryContent query={budgetQuery} skeletonHeight={PREVIEW_HEIGHT}>
        {() => (
          <PreviewCard
            draft={draft}
            preview={preview}
            isEditable={isEditable}
            onApplyFix={changeDraft}
          />
        )}
      </QueryContent>
      {event && <CancelEventButton event={event} onCancelled={leaveScreen} />}
    </Screen>
  );
}
