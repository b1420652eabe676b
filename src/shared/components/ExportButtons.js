import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { Button } from './Button';

/** The two ways to export a file. `onExport` receives the destination: 'share' or 'directory'. */
export function ExportButtons({ shareLabel = 'Share', disabled, onExport }) {
  return (
    <>
      <Button
        label={shareLabel}
        icon={Share}
        disabled={disabled}
        onPress={() => onExport('share')}
      />
      <Button
        variant="neutral"
        size="large"
        label="Save to folder"
        icon={FolderDown}
        disabled={disabled}
        onPress={() => onExport('directory')}
      />
    </>
  );
}
