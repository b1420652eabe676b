import { COMMON_EXERCISE_NAMES } from './commonExercises';
import { createNameKey, createSearchKey } from './names';

// Ignoring spaces and hyphens lets "pullup" and "pull up" find "Pull-up".
function removeSeparators(text) {
  return text.replace(/[ -]/g, '');
}

/** Returns the `exercises` whose name has every word of `searchText`, with prefix matches first. */
export function searchExercises(exercises, searchText) {
  const searchKey = createSearchKey(searchText);
  const words = searchKey.split(' ').map(removeSeparators);
  const prefixMatches = [];
  const otherMatches = [];
  for (const exercise of exercises) {
    const nameKey = removeSeparators(createSearchKey(exercise.name));
    if (nameKey.startsWith(removeSeparators(searchKey))) {
      prefixMatches.push(exercise);
    } else if (words.every((word) => nameKey.includes(word))) {
      otherMatches.push(exercise);
    }
  }
  return [...prefixMatches, ...otherMatches];
}

export function findExerciseByName(exercises, name) {
  const nameKey = createNameKey(name);
  return exercises.find((exercise) => createNameKey(exercise.name) === nameKey);
}

/** Returns `{ name }` for each common exercise that matches and is not one of `ownExercises`. */
export function suggestExercises(ownExercises, searchText) {
  const ownNameKeys = new Set(ownExercises.map(({ name }) => createNameKey(name)));
  const suggestedNames = COMMON_EXERCISE_NAMES.filter(
    (name) => !ownNameKeys.has(createNameKey(name)),
  );
  return searchExercises(
    suggestedNames.map((name) => ({ name })),
    searchText,
  );
}
