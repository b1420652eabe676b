import { MEAL_LABELS } from '@/domain/meals';
import { formatCount, formatNumber } from '@/domain/numbers';
import { formatPortion } from '@/domain/servings';
import { colors } from '@/shared/theme';
import { joinParts } from '@/shared/format/text';

const MAX_SHORT_NAME_LENGTH = 24;

export const MACROS = [
  { name: 'proteinG', label: 'Protein', color: colors.protein },
  { name: 'carbsG', label: 'Carbs', color: colors.carbs },
  { name: 'fatG', label: 'Fat', color: colors.fat },
];

/** A meal's name inside a sentence: "lunch". */
export function formatMeal(meal) {
  return MEAL_LABELS[meal].toLowerCase();
}

/** Shortens a long food name for a button or a toast. */
export function truncateName(name) {
  const characters = [...name];
  if (characters.length <= MAX_SHORT_NAME_LENGTH) {
    return name;
  }
  const start = characters.slice(0, MAX_SHORT_NAME_LENGTH - 1).join('');
  return `${start.trimEnd()}…`;
}

/** "Added Oats to lunch", "Added 3 foods to lunch" */
export function describeAddedEntries(entries) {
  const subject =
    entries.length === 1 ? truncateName(entries[0].name) : formatCount(entries.length, 'food');
  return `Added ${subject} to ${formatMeal(entries[0].meal)}`;
}

// The no-break space keeps a figure and its unit on one line.
export function formatKcal(kcal) {
  return `${formatNumber(kcal)}\u00a0kcal`;
}

export function formatGrams(grams) {
  return `${formatNumber(grams)}\u00a0g`;
}

/** "2 × 40 g · 300 kcal · 10 g protein" for a food or an entry with `servings`. */
export function describePortion(portion, { includesKcal = true } = {}) {
  const proteinG = portion.proteinG * portion.servings;
  return joinParts([
    formatPortion(portion),
    includesKcal && formatKcal(portion.kcal * portion.servings),
    proteinG >= 1 && `${formatGrams(proteinG)}\u00a0protein`,
  ]);
}
