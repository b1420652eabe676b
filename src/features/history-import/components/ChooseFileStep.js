import FolderOpen from 'lucide-react-native/icons/folder-open';
import Table from 'lucide-react-native/icons/table';
import { Button } from '@/shared/components/Button';
import { FileRefusalCard } from '@/shared/components/FileRefusalCard';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { ScreenIntro } from '@/shared/components/ScreenIntro';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { TOPIC_STYLES } from '../presentation';
import { StepScreen } from './StepScreen';

const { food, workouts, measurements } = TOPIC_STYLES;

const EXPORT_GUIDES = [
  { ...workouts, title: 'Strong', subtitle: 'Profile › Settings › Export data' },
  { ...workouts, title: 'Hevy', subtitle: 'Profile › Settings › Export & Import Data' },
  { ...workouts, title: 'FitNotes', subtitle: 'Settings › Spreadsheet Export' },
  {
    ...food,
    title: 'MyFitnessPal',
    subtitle:
      'Nutrition › Export (Premium). Unzip the download for the Nutrition and Measurement files.',
  },
  {
    ...food,
    title: 'Cronometer',
    subtitle: 'On the website: Your Account › Export Data › Food & Recipe Entries, or Biometrics',
  },
  {
    ...measurements,
    title: 'Withings',
    subtitle: 'Profile › Settings › Export all health data. Unzip the download for weight.csv.',
  },
  { ...measurements, title: 'openScale', subtitle: 'Export as CSV, in its menu or settings' },
  {
    icon: Table,
    title: 'Any scale or spreadsheet',
    subtitle: 'A CSV file with a Date column, and Weight, Waist, Calories or Protein columns',
  },
];

export function ChooseFileStep({ refusalMessage, progress, onChooseFile }) {
  const label = refusalMessage ? 'Choose another file' : 'Choose file';
  return (
    <StepScreen
      progress={progress}
      buttons={<Button label={label} icon={FolderOpen} onPress={onChooseFile} />}
    >
      {refusalMessage ? (
        <FileRefusalCard message={refusalMessage} />
      ) : (
        <ScreenIntro title="Bring your history">
          Export a CSV file from your old app, then choose it here. You’ll see what it holds first,
          and nothing you’ve logged is replaced.
        </ScreenIntro>
      )}
      <SectionLabel>Where to find your export</SectionLabel>
      <RowGroup>
        {EXPORT_GUIDES.map((guide) => (
          <ListRow key={guide.title} {...guide} />
        ))}
      </RowGroup>
    </StepScreen>
  );
}
