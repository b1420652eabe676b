import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import { LinkCard } from '@/shared/components/LinkCard';
import { ROUTES } from '@/shared/routes';

const SUBTITLES = {
  training: 'Bring your history from Strong, Hevy or FitNotes.',
  progress: 'Bring your weights from a smart scale, MyFitnessPal or a spreadsheet.',
};

/** Opens the import from an empty state. `topic` is 'training' or 'progress'. */
export function ImportHistoryLink({ topic }) {
  const navigation = useNavigation();
  return (
    <LinkCard
      icon={FileDown}
      title="Coming from another app?"
      subtitle={SUBTITLES[topic]}
      onPress={() => navigation.navigate(ROUTES.importHistory)}
    />
  );
}
