// Says, in the user's words, which record and field of a backup file are wrong.
import { UserFacingError } from '../errors';
import { formatCompactNumber, formatNumber } from '../numbers';
import { truncateText } from '../truncateText';

const FIELD_LABELS = {
  activity: 'activity level',
  avgKcal: 'calorie average',
  avgProteinG: 'protein average',
  backupReminderDate: 'backup reminder date',
  birthDate: 'date of birth',
  blankFields: 'list of blank fields',
  carbsG: 'carb amount',
  completed: 'completed mark',
  createdAt: 'time added',
  customKcal: 'custom calorie target',
  customProteinG: 'custom protein target',
  daysLogged: 'number of logged days',
  deletedAt: 'time deleted',
  disclaimerAcceptedAt: 'time the disclaimer was accepted',
  effectiveDate: 'start date',
  exerciseId: 'exercise',
  extraKcal: 'number of extra calories',
  fatG: 'fat amount',
  flexKcalUsed: 'number of Flex calories',
  foodId: 'food',
  heightCm: 'height in cm',
  id: 'ID',
  kcal: 'number of calories',
  lastUsedAt: 'time last used',
  maintenanceAcceptedDate: 'measured maintenance date',
  measuredMaintenanceKcal: 'measured maintenance',
  notes: 'note',
  proteinG: 'protein amount',
  referenceWeightKg: 'weight in kg',
  reps: 'number of reps',
  saved: 'saved mark',
  servingLabel: 'serving size',
  servings: 'number of servings',
  spreadDays: 'number of days',
  targetKcal: 'calorie target',
  targetProteinG: 'protein target',
  units: 'unit system',
  updatedAt: 'time updated',
  viewedAt: 'time viewed',
  waistChangeCm: 'waist change',
  waistCm: 'waist in cm',
  weekStart: 'start date',
  weightKg: 'weight in kg',
  weightTrendChangeKg: 'weight change',
  workoutId: 'workout',
  workouts: 'number of workouts',
};

const TYPE_LABELS = {
  array: 'a list',
  boolean: 'true or false',
  integer: 'a whole number',
  number: 'a number',
  string: 'text',
};

function describeValue(value) {
  if (typeof value === 'string') {
    return `“${truncateText(value)}”`;
  }
  if (typeof value === 'object') {
    return Array.isArray(value) ? TYPE_LABELS.array : 'a group of values';
  }
  return String(value);
}

function describeRequirement(issue) {
  switch (issue.code) {
    case 'invalid_type':
      return TYPE_LABELS[issue.expected] ?? TYPE_LABELS.string;
    case 'invalid_enum_value':
      return `one of ${issue.options.join(', ')}`;
    case 'invalid_string':
      return 'readable text';
    case 'too_small':
      return `at least ${formatCompactNumber(issue.minimum)}`;
    case 'too_big':
      return `at most ${formatNumber(issue.maximum)}${issue.type === 'string' ? ' characters' : ''}`;
    case 'not_finite':
      return TYPE_LABELS.number;
    default:
      // dateSchema is the only refinement that does not name its requirement.
      return issue.params?.requirement ?? 'a real date, written like 2027-01-31';
  }
}

/** Returns what a zod `issue` says of `fieldValue`: "is 900, but must be at most 300". */
export function describeIssue(issue, fieldValue) {
  const value = issue.path.reduce((parent, key) => parent[key], fieldValue);
  const isText = typeof value === 'string';
  if (value === undefined || value === null || (isText && value.trim() === '')) {
    return 'is missing';
  }
  const prefix = isText && issue.code === 'invalid_type' ? 'the text ' : '';
  return `is ${prefix}${describeValue(value)}, but must be ${describeRequirement(issue)}`;
}

/** "food entry 12 (Oats, 2026-12-28)". A set is identified by its `parents`. */
function describeRecord({ collection, record, index, parents }) {
  if (collection.name === 'profile') {
    return 'the profile';
  }
  const name = record?.name ?? parents?.exerciseId?.name;
  const date = record?.date ?? record?.weekStart ?? parents?.workoutId?.date;
  const details = [name, date].filter((text) => typeof text === 'string' && text.trim() !== '');
  const suffix =
    details.length > 0 ? ` (${details.map((text) => truncateText(text)).join(', ')})` : '';
  return `${collection.noun} ${formatNumber(index + 1)}${suffix}`;
}

export function createCorruptionError(problem) {
  return new UserFacingError(`This backup is damaged: ${problem}.`);
}

/** `location` is `{ collection, record, index, parents }`. `fieldName` is null for a whole record. */
export function createRecordError(location, fieldName, problem) {
  const recordText = describeRecord(location);
  return createCorruptionError(
    fieldName
      ? `in ${recordText}, the ${FIELD_LABELS[fieldName] ?? fieldName} ${problem}`
      : `${recordText} ${problem}`,
  );
}
