import { Text } from '@/shared/components/Text';

const MAX_LARGE_TITLE_LENGTH = 18;

/** The name of a workout or exercise at the top of its screen. A long name is set smaller. */
export function ScreenTitle({ name }) {
  return (
    <Text variant={name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'largeTitle'} role="heading">
      {name}
    </Text>
  );
}
