import { useNavigation } from '@react-navigation/native';
import { Button } from '@/shared/components/Button';
import { ROUTES } from '@/shared/routes';

/** Offers an export before the stored data is replaced or deleted. */
export function ExportFirstButton({ disabled }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="neutral"
      label="Export first"
      disabled={disabled}
      onPress={() => navigation.navigate(ROUTES.exportBackup)}
    />
  );
}
