import { MEAL_LABELS } from '@/domain/meals';
import { formatCount, formatNumber } from '@/domain/numbers';
import { formatPortion } from '@/domain/servings';
import { truncateText } from '@/domain/truncateText';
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
export function truncateFoodName(name) {
  return truncateText(name, MAX_SHORT_NAME_LENGTH);
}

/** "Added Oats to lunch", "Added 3 foods to lunch" */
export function describeAddedEntries(entries) {
  const subject =
    entries.length === 1 ? truncateFoodName(entries[0].name) : formatCount(entries.length, 'food');
  return `Added ${subject} to ${formatMeal(entries[0].meal)}`;
}

export function formatKcal(kcal) {
  return `${formatNumber(kcal)} kcal`;
}

export function formatGrams(grams) {
  return `${formatNumber(grams)} g`;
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
