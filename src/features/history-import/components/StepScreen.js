import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { TaskProgress } from '@/shared/components/TaskProgress';

/** One step of an import. While `progress` is not null, it replaces the footer's `buttons`. */
export function StepScreen({
  buttons,
  progress = null,
  progressLabel = 'Reading your file',
  children,
}) {
  const footer =
    progress === null ? buttons : <TaskProgress label={progressLabel} progress={progress} />;
  return (
    <Screen header={<StackHeader title="Import history" />} footer={footer}>
      {children}
    </Screen>
  );
}
