import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '@/shared/components/Button';
import { MessageCard } from '@/shared/components/MessageCard';
import { ROUTES } from '@/shared/routes';

/** Offers an export before the stored data is replaced or deleted. */
export function ExportFirstCard({ disabled }) {
  const navigation = useNavigation();
  return (
    <MessageCard
      icon={ShieldCheck}
      title="Keep a copy?"
      message="Only a backup can bring back what’s on this phone now."
    >
      <Button
        variant="neutral"
        label="Export first"
        disabled={disabled}
        onPress={() => navigation.navigate(ROUTES.exportData)}
      />
    </MessageCard>
  );
}
