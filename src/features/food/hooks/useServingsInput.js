import { useState } from 'react';
import { formatQuantityInput, parseQuantityInput, QUANTITIES } from '@/domain/quantities';
import {
  clampServings,
  createAmountQuantity,
  isMeasuredPortion,
  parseServingSize,
  stepServings,
} from '@/domain/servings';

/**
 * The state of a field that takes a number of servings, starting at those of `portion`. Its `mode`
 * is 'servings', or 'amount' for the grams or millilitres of the portion's `servingSize`.
 * `servings` is null while the text is invalid; `validate()` then also shows `errorMessage`.
 */
export function useServingsInput(portion) {
  const servingSize = parseServingSize(portion.servingLabel);

  function getScale(mode) {
    return mode === 'amount'
      ? { quantity: createAmountQuantity(servingSize), factor: servingSize.amount }
      : { quantity: QUANTITIES.servings, factor: 1 };
  }

  // `exactServings` is the unrounded value behind text that was not typed.
  function createState(mode, exactServings) {
    const { quantity, factor } = getScale(mode);
    return { mode, exactServings, text: formatQuantityInput(exactServings * factor, quantity) };
  }

  const [state, setState] = useState(() =>
    createState(isMeasuredPortion(portion) ? 'amount' : 'servings', portion.servings),
  );
  const { quantity, factor } = getScale(state.mode);
  const { value, errorMessage } = parseQuantityInput(state.text, quantity);
  const servings = state.exactServings ?? (errorMessage ? null : clampServings(value / factor));

  return {
    servingSize,
    servings,
    mode: state.mode,
    text: state.text,
    errorMessage: state.showsError ? errorMessage : undefined,
    setText: (text) => setState({ ...state, text, exactServings: null }),
    setMode: (mode) => setState(createState(mode, servings ?? portion.servings)),
    step: (direction) => setState(createState(state.mode, stepServings(servings ?? 0, direction))),
    validate() {
      if (servings === null) {
        setState({ ...state, showsError: true });
      }
      return servings !== null;
    },
  };
}
