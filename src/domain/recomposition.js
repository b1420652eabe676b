const FAST_LOSS_WEEKLY_FRACTION = -0.01;
const FAST_GAIN_WEEKLY_FRACTION = 0.005;
const DEFICIT_GOALS = ['lose', 'recomp'];

// The first rule whose conditions all hold applies. A condition is a value or a list of values.
//   weight, waist, strength: 'down', 'steady', 'up' or 'missing'
//   rate:                    'fastLoss', 'fastGain' or 'moderate'
// docs/progress.md has the same table.
export const RECOMPOSITION_RULES = [
  {
    when: { isUnderweight: true, weight: 'down' },
    title: 'Losing at a low weight',
    message: 'Leeway plans no deficit at your weight. Aim to reach your calorie target each day.',
  },
  {
    when: { isUnderweight: true, weight: 'up' },
    title: 'Weight is coming up',
    message: 'Leeway plans no deficit at your weight, so there is nothing to cut back.',
    isOnTrack: true,
  },
  {
    when: { weight: 'down', rate: 'fastLoss' },
    title: 'Losing faster than 1% a week',
    message: 'That pace can cost you strength. Eating a little more would slow it.',
  },
  {
    when: { goal: DEFICIT_GOALS, weight: 'down', strength: 'down' },
    title: 'Strength slipping in a deficit',
    message: 'Your lifts are down with your weight. More protein or a smaller deficit may help.',
  },
  {
    when: { strength: 'down' },
    title: 'Strength is slipping',
    message: 'Your lifts are down. Check your sleep, protein and time between sessions.',
  },
  {
    when: { waist: 'down', strength: 'up' },
    title: 'Leaner and stronger',
    message: 'Your waist is down while your lifts are up.',
    isOnTrack: true,
  },
  {
    when: { weight: 'steady', waist: 'down' },
    title: 'Same weight, smaller waist',
    message: 'The scale is steady while your waist shrinks.',
    isOnTrack: true,
  },
  {
    when: { goal: 'gain', weight: 'up', rate: 'fastGain' },
    title: 'Gaining faster than 0.5% a week',
    message: 'A smaller surplus is usually enough to build on.',
  },
  {
    when: { goal: 'gain', weight: 'up', strength: 'up' },
    title: 'Heavier and stronger',
    message: 'Your weight and your lifts are rising together.',
    isOnTrack: true,
  },
  {
    when: { goal: 'gain', weight: 'up', waist: 'up', strength: 'steady' },
    title: 'Waist growing ahead of strength',
    message: 'Your weight and waist are up while your lifts are steady.',
  },
  {
    when: { goal: 'gain', weight: 'up' },
    title: 'Gaining as planned',
    message: 'Your weight is rising at a gradual pace.',
    isOnTrack: true,
  },
  {
    when: { goal: DEFICIT_GOALS, weight: 'down', strength: 'up' },
    title: 'Lighter and stronger',
    message: 'Your weight is down while your lifts are up.',
    isOnTrack: true,
  },
  {
    when: { goal: DEFICIT_GOALS, weight: 'down' },
    title: 'Losing as planned',
    message: 'Your weight is coming down at a gradual pace.',
    isOnTrack: true,
  },
  {
    when: { weight: 'down' },
    title: 'Weight is drifting down',
    message: 'Your plan isn’t set for losing weight. Eating a little more would hold it.',
  },
  {
    when: { waist: 'down' },
    title: 'Waist is shrinking',
    message: 'The tape shows progress that the scale can miss.',
    isOnTrack: true,
  },
  {
    when: { weight: 'up' },
    title: 'Weight is drifting up',
    message: 'Your plan isn’t set for gaining. Measured maintenance, below, checks your target.',
  },
  {
    when: { waist: 'up' },
    title: 'Waist is up',
    message: 'Measure at the same spot and time of day to see whether it lasts.',
  },
  {
    when: { strength: 'up' },
    title: 'Getting stronger',
    message: 'Your lifts are up over these weeks.',
    isOnTrack: true,
  },
  {
    when: { goal: ['lose', 'gain'], isUnderweight: false, weight: 'steady' },
    title: 'Weight hasn’t moved yet',
    message: 'Any change is within normal ups and downs. Try a longer range, or check your target.',
  },
  {
    when: { weight: 'missing', waist: 'missing', strength: 'missing' },
    title: 'Not enough to compare yet',
    message: 'Keep logging, and this will show whether your plan is working.',
  },
  {
    when: {},
    title: 'Holding steady',
    message: 'What you’ve logged is within its normal ups and downs.',
  },
];

function getRate(weight) {
  if (weight?.weeklyFraction < FAST_LOSS_WEEKLY_FRACTION) {
    return 'fastLoss';
  }
  return weight?.weeklyFraction > FAST_GAIN_WEEKLY_FRACTION ? 'fastGain' : 'moderate';
}

/**
 * Returns `{ title, message, isOnTrack }` for the results of measureBodyChange and
 * measureStrengthChange, each of which may be null.
 */
export function classifyRecomposition({ goal, isUnderweight, weight, waist, strength }) {
  const facts = {
    goal,
    isUnderweight,
    rate: getRate(weight),
    weight: weight?.direction ?? 'missing',
    waist: waist?.direction ?? 'missing',
    strength: strength?.direction ?? 'missing',
  };
  const rule = RECOMPOSITION_RULES.find(({ when }) =>
    Object.entries(when).every(([name, condition]) => [condition].flat().includes(facts[name])),
  );
  return { title: rule.title, message: rule.message, isOnTrack: rule.isOnTrack ?? false };
}
