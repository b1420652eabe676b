// The CSV layouts that can be imported. The first one that matches a header row is used.
//
// source:         the name that the preview shows
// recordTypes:    what a row can hold: 'set', 'foodEntry', 'reading'
// required:       for each field, its column names, best first; all of these fields must be present
// optional:       the same, for fields that may be absent
// forbiddenNames: columns that rule the layout out
// weightUnit:     the unit of a weight column that states none
// decimalMark:    the decimal mark of calorie values, when the file's own values do not show it
// overflowField:  the text field whose delimiters the source does not quote
// allowsZeroReps: a row with 0 reps is a set
// escapesFormulas: text that starts like a formula has a leading apostrophe
//
// Column names are written as createColumnKey returns them, without a unit: "Weight (kg)",
// "weight_lbs" and "WEIGHT" are all 'weight'. A `marker` field only identifies the source.

const DATE_NAMES = [
  'date',
  'datum',
  'fecha',
  'data',
  'datetime',
  'date time',
  'timestamp',
  'measurement date',
  'time of measurement',
  'day',
  'time',
];
const WEIGHT_NAMES = [
  'weight',
  'bodyweight',
  'body weight',
  'scale weight',
  'gewicht',
  'poids',
  'peso',
  'kg',
  'kgs',
  'lb',
  'lbs',
];
const WAIST_NAMES = [
  'waist',
  'waist size',
  'waist circumference',
  'taillenumfang',
  'tour de taille',
  'cintura',
];
const KCAL_NAMES = [
  'calories',
  'energy',
  'kcal',
  'cals',
  'calories in',
  'calories eaten',
  'calories consumed',
  'calorie intake',
  'kalorien',
  'calorias',
];
const REPS_NAMES = ['reps', 'repetitions', 'wiederh', 'wiederholungen', 'repeticiones'];
const FOOD_NAMES = ['food name', 'food'];
const UNIT_NAMES = ['weight unit', 'unit', 'units'];

const MACRO_COLUMNS = {
  proteinG: ['protein', 'proteins', 'eiweiss', 'proteines', 'proteinas'],
  carbsG: ['carbohydrates', 'carbs', 'kohlenhydrate', 'glucides'],
  fatG: ['fat', 'fats', 'fett', 'lipides'],
};
const BODY_COLUMNS = { time: ['time'], weight: WEIGHT_NAMES, waist: WAIST_NAMES, unit: UNIT_NAMES };

const DAILY_LOG = {
  source: 'Scale or spreadsheet',
  recordTypes: ['reading', 'foodEntry'],
  optional: {
    ...BODY_COLUMNS,
    ...MACRO_COLUMNS,
    kcal: KCAL_NAMES,
    meal: ['meal', 'group'],
  },
  // The weight column of a training log that no layout matches must not become body weight.
  forbiddenNames: [...REPS_NAMES, 'sets', 'set order', 'rpe', 'exercise name', 'distance unit'],
};

/** The names that a `metric` cell can have, in layouts with one measured value per row. */
export const METRIC_NAMES = { weight: WEIGHT_NAMES, waist: WAIST_NAMES };

export const LAYOUTS = [
  {
    source: 'Leeway workouts',
    recordTypes: ['set'],
    required: {
      workoutId: ['workout id'],
      date: ['date'],
      workoutName: ['workout'],
      exerciseName: ['exercise'],
      weight: ['weight'],
      reps: ['reps'],
    },
    optional: { notes: ['workout notes'] },
    allowsZeroReps: true,
    escapesFormulas: true,
  },
  {
    source: 'Leeway food log',
    recordTypes: ['foodEntry'],
    required: {
      date: ['date'],
      foodName: ['food'],
      servings: ['servings'],
      kcal: ['calories per serving'],
    },
    optional: {
      meal: ['meal'],
      servingLabel: ['serving'],
      proteinG: ['protein per serving'],
      carbsG: ['carbs per serving'],
      fatG: ['fat per serving'],
      isListed: ['in food list'],
    },
    decimalMark: '.',
    escapesFormulas: true,
  },
  {
    source: 'Strong',
    recordTypes: ['set'],
    required: {
      date: DATE_NAMES,
      exerciseName: ['exercise name', 'name der ubung', 'nom de l exercice'],
      weight: WEIGHT_NAMES,
      reps: REPS_NAMES,
    },
    optional: {
      workoutName: ['workout name', 'nom de l entrainement'],
      unit: UNIT_NAMES,
      notes: ['workout notes', 'workout notizen', 'notes d entrainement'],
    },
  },
  {
    source: 'Hevy',
    recordTypes: ['set'],
    required: {
      date: ['start time'],
      exerciseName: ['exercise title'],
      weight: ['weight'],
      reps: ['reps'],
    },
    optional: { workoutName: ['title'], notes: ['description'] },
  },
  {
    source: 'FitNotes',
    recordTypes: ['set'],
    required: {
      date: ['date'],
      exerciseName: ['exercise'],
      marker: ['category'],
      weight: ['weight'],
      reps: ['reps'],
    },
    optional: { unit: UNIT_NAMES },
    overflowField: 'exerciseName',
  },
  {
    source: 'Training spreadsheet',
    recordTypes: ['set'],
    required: {
      date: DATE_NAMES,
      exerciseName: ['exercise'],
      weight: WEIGHT_NAMES,
      reps: REPS_NAMES,
    },
    optional: { workoutName: ['workout', 'workout name'], unit: UNIT_NAMES },
    // With a set count, a row would not be one set.
    forbiddenNames: ['sets'],
  },
  {
    source: 'FitNotes',
    recordTypes: ['reading'],
    required: { date: ['date'], metric: ['measurement'], value: ['value'] },
    optional: { time: ['time'], unit: ['unit'] },
  },
  {
    source: 'Cronometer',
    recordTypes: ['reading'],
    required: { date: ['day', 'date'], metric: ['metric'], value: ['amount'] },
    optional: { time: ['time'], unit: ['unit'] },
  },
  {
    source: 'Cronometer',
    recordTypes: ['foodEntry'],
    required: { date: ['day', 'date'], foodName: ['food name'], kcal: ['energy'] },
    optional: { time: ['time'], meal: ['group'], servingLabel: ['amount'], ...MACRO_COLUMNS },
  },
  {
    source: 'MyFitnessPal',
    recordTypes: ['foodEntry'],
    required: { date: ['date'], meal: ['meal'], kcal: ['calories'], carbsG: ['carbohydrates'] },
    optional: { time: ['time'], ...MACRO_COLUMNS },
    forbiddenNames: ['weight', ...FOOD_NAMES],
  },
  {
    // A weight beside a food's name is the portion's, not the user's.
    source: 'Food spreadsheet',
    recordTypes: ['foodEntry'],
    required: { date: DATE_NAMES, foodName: FOOD_NAMES, kcal: KCAL_NAMES },
    optional: { time: ['time'], meal: ['meal'], ...MACRO_COLUMNS },
  },
  {
    source: 'openScale',
    recordTypes: ['reading'],
    required: {
      date: ['datetime'],
      weight: ['weight'],
      waist: ['waist'],
      marker: ['calories', 'lbm', 'lbw'],
    },
    weightUnit: 'kg',
  },
  {
    source: 'Withings',
    recordTypes: ['reading'],
    required: {
      date: DATE_NAMES,
      weight: WEIGHT_NAMES,
      marker: ['hydration', 'wasseranteil', 'hydratation'],
    },
    optional: BODY_COLUMNS,
    forbiddenNames: KCAL_NAMES,
  },
  {
    // A body-composition scale's calories are an estimate of energy use, not intake.
    source: 'Smart scale',
    recordTypes: ['reading'],
    required: {
      date: DATE_NAMES,
      weight: WEIGHT_NAMES,
      marker: ['bone', 'bone mass', 'visceral fat'],
    },
    optional: BODY_COLUMNS,
  },
  { ...DAILY_LOG, required: { date: DATE_NAMES, weight: WEIGHT_NAMES } },
  { ...DAILY_LOG, required: { date: DATE_NAMES, kcal: KCAL_NAMES } },
];
