import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { colors } from '../theme';
import { MessageCard } from './MessageCard';

/** Shows the `refusalMessage` of a service that picks a file to import. */
export function FileRefusalCard({ message }) {
  return (
    <MessageCard
      icon={CircleAlert}
      accent={colors.error}
      title="Can’t import this file"
      message={message}
    />
  );
}
