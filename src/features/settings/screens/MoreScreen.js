import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Download from 'lucide-react-native/icons/download';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import Target from 'lucide-react-native/icons/target';
import Trash2 from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import { useSaveUnitsMutation } from '@/api/profile';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Screen } from '@/shared/components/Screen';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TabHeader } from '@/shared/components/TabHeader';
import { Text } from '@/shared/components/Text';
import { formatHeight } from '@/shared/format/measures';
import { formatTargets } from '@/shared/format/targetChange';
import { useProfile } from '@/shared/hooks/useProfile';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { getOptionLabel, GOAL_OPTIONS, UNIT_OPTIONS } from '../profileOptions';

const TOOL_LINKS = [
  { route: ROUTES.flexPlanner, title: 'Flex planner', icon: PartyPopper, accent: colors.flex },
  { route: ROUTES.reviews, title: 'Weekly reviews', icon: CalendarCheck, accent: colors.protein },
  { route: ROUTES.savedFoods, title: 'Saved foods', icon: Bookmark, accent: colors.calories },
];

const DATA_LINKS = [
  { route: ROUTES.exportBackup, title: 'Export backup', icon: Share },
  { route: ROUTES.importBackup, title: 'Import backup', icon: Download },
  { route: ROUTES.importHistory, title: 'Import from another app', icon: FileDown },
  { route: ROUTES.exportSpreadsheets, title: 'Export as spreadsheets', icon: Table },
  { route: ROUTES.deleteAllData, title: 'Delete all data', icon: Trash2, accent: colors.error },
];

const ABOUT_LINKS = [
  { route: ROUTES.privacy, title: 'Privacy', icon: ShieldCheck },
  { route: ROUTES.disclaimer, title: 'Health disclaimer', icon: HeartPulse },
  { route: ROUTES.licences, title: 'Licences', icon: FileText },
];

function LinkGroup({ links }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {links.map(({ route, ...rowProps }) => (
        <ListRow key={route} hasChevron onPress={() => navigation.navigate(route)} {...rowProps} />
      ))}
    </RowGroup>
  );
}

export function MoreScreen() {
  const profile = useProfile();
  const [saveUnits] = useSaveUnitsMutation();
  const planLinks = [
    {
      route: ROUTES.profileEditor,
      title: 'Profile and goal',
      subtitle: `${getOptionLabel(GOAL_OPTIONS, profile.goal)} · ${formatHeight(profile.heightCm, profile.units)}`,
      icon: User,
      accent: colors.body,
    },
    {
      route: ROUTES.targetEditor,
      title: 'Daily targets',
      subtitle: formatTargets(profile),
      icon: Target,
      accent: colors.calories,
    },
  ];

  return (
    <Screen header={<TabHeader title="More" />}>
      <LinkGroup links={planLinks} />
      <LinkGroup links={TOOL_LINKS} />
      <SectionLabel>Units</SectionLabel>
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={profile.units}
        onChange={(units) => saveUnits({ units })}
      />
      <SectionLabel>Your data</SectionLabel>
      <LinkGroup links={DATA_LINKS} />
      <SectionLabel>About</SectionLabel>
      <LinkGroup links={ABOUT_LINKS} />
      <Text variant="caption" color={colors.label} align="center">
        Leeway {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
