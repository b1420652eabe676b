import Armchair from 'lucide-react-native/icons/armchair';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Equal from 'lucide-react-native/icons/equal';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Ruler from 'lucide-react-native/icons/ruler';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Weight from 'lucide-react-native/icons/weight';

export const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric', description: 'Kilograms and centimetres', icon: Weight },
  { value: 'imperial', label: 'Imperial', description: 'Pounds, feet and inches', icon: Ruler },
];

export const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
];

export const ACTIVITY_OPTIONS = [
  {
    value: 1,
    label: 'Mostly sitting',
    description: 'Desk job, little or no exercise',
    icon: Armchair,
  },
  {
    value: 2,
    label: 'Lightly active',
    description: 'Some walking, or 1–2 workouts a week',
    icon: Footprints,
  },
  { value: 3, label: 'Moderately active', description: '3–5 workouts a week', icon: Dumbbell },
  {
    value: 4,
    label: 'Very active',
    description: 'Hard training most days, or on your feet all day',
    icon: Bike,
  },
  {
    value: 5,
    label: 'Extremely active',
    description: 'A physical job and hard training',
    icon: Flame,
  },
];

export const GOAL_OPTIONS = [
  { value: 'lose', label: 'Lose fat', description: '20% below maintenance', icon: TrendingDown },
  {
    value: 'recomp',
    label: 'Lose fat and gain muscle',
    description: '10% below, with high protein',
    icon: ArrowDownUp,
  },
  { value: 'maintain', label: 'Maintain', description: 'Hold your weight steady', icon: Equal },
  {
    value: 'gain',
    label: 'Build lean muscle',
    description: '10% above maintenance',
    icon: TrendingUp,
  },
];

export function getOptionLabel(options, value) {
  return options.find((option) => option.value === value).label;
}
