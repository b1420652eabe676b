import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { ErrorMessage } from '@/shared/components/ErrorMessage';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { colors, radii, sizes, spacing } from '@/shared/theme';
import { useSetColumns } from '../../hooks/useSetColumns';
import { selectSet, selectSetError } from '../../state/editorSelectors';
import { setToggled } from '../../state/workoutEditorSlice';
import { SetInput } from './SetInput';
import { SetMenu } from './SetMenu';

/** Reads its own set from the store and takes only stable props, so a keystroke renders one row. */
export const SetRow = memo(function SetRow({
  setId,
  setNumber,
  exerciseName,
  previousText,
  isPersonalBest,
  isLast,
  setInputs,
}) {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const { columns, hasPreviousColumn } = useSetColumns();
  const set = useSelector((state) => selectSet(state, setId));
  const error = useSelector((state) => selectSetError(state, setId), shallowEqual);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = `${exerciseName} set ${setNumber}`;

  function toggleCompleted() {
    if (error || set.reps === null) {
      setInputs.focusField(setId, error?.fieldName ?? 'reps');
      return;
    }
    haptics.notifyLogged();
    dispatch(setToggled(setId));
  }

  return (
    <View style={styles.container}>
      <View style={columns.row}>
        <Touchable
          aria-label={`${label} options${isPersonalBest ? ', personal best' : ''}`}
          onPress={() => setIsMenuOpen(true)}
          style={[styles.button, styles.numberButton, columns.button]}
        >
          {isPersonalBest ? (
            <Trophy color={colors.training} size={sizes.icon} />
          ) : (
            <Text variant="bodyStrong" color={colors.secondaryText}>
              {setNumber}
            </Text>
          )}
        </Touchable>
        {hasPreviousColumn && (
          <Text
            variant="figureSmall"
            color={colors.secondaryText}
            align="center"
            style={columns.previous}
          >
            {previousText ?? '–'}
          </Text>
        )}
        <SetInput
          set={set}
          fieldName="weightKg"
          label={`${label} weight`}
          hasError={error?.fieldName === 'weightKg'}
          setInputs={setInputs}
          style={columns.weight}
        />
        <SetInput
          set={set}
          fieldName="reps"
          label={`${label} reps`}
          hasError={error?.fieldName === 'reps'}
          isLast={isLast}
          setInputs={setInputs}
          style={columns.reps}
        />
        <Touchable
          role="checkbox"
          aria-checked={set.completed}
          aria-label={`${label} done`}
          onPress={toggleCompleted}
          style={[styles.button, set.completed ? styles.checked : styles.unchecked, columns.button]}
        >
          <Check color={set.completed ? colors.page : colors.label} size={sizes.icon} />
        </Touchable>
      </View>
      {!hasPreviousColumn && previousText && (
        <Text variant="caption" align="center">
          Last time {previousText}
        </Text>
      )}
      {error && <ErrorMessage message={error.message} />}
      {isMenuOpen && (
        <SetMenu
          setId={setId}
          title={`Set ${setNumber}`}
          subtitle={exerciseName}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  button: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: radii.input,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  numberButton: { borderColor: colors.outline, borderWidth: 1 },
  checked: { backgroundColor: colors.training },
  unchecked: { backgroundColor: colors.input },
});
