import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { selectSetsInRowOrder } from '../state/editorSelectors';

function createSetInputs(store) {
  const inputs = new Map();
  const createKey = (setId, fieldName) => `${setId} ${fieldName}`;

  /** Returns the `ref` callback of a set's input. */
  function createRef(setId, fieldName) {
    return (input) => {
      inputs.set(createKey(setId, fieldName), input);
    };
  }

  function focusField(setId, fieldName) {
    inputs.get(createKey(setId, fieldName))?.focus();
  }

  function focusNextField(setId, fieldName) {
    const sets = selectSetsInRowOrder(store.getState());
    const nextSet = sets[sets.findIndex((set) => set.id === setId) + 1];
    if (fieldName === 'weightKg') {
      focusField(setId, 'reps');
    } else if (nextSet) {
      focusField(nextSet.id, 'weightKg');
    } else {
      Keyboard.dismiss();
    }
  }

  return { createRef, focusField, focusNextField };
}

/** Returns a stable object that moves the focus between the weight and reps inputs of all rows. */
export function useSetInputs() {
  const store = useStore();
  return useMemo(() => createSetInputs(store), [store]);
}
