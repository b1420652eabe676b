import Calendar from 'lucide-react-native/icons/calendar';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCompactNumber } from '@/domain/numbers';
import { Button } from '@/shared/components/Button';
import { OptionCards } from '@/shared/components/OptionCards';
import { ScreenIntro } from '@/shared/components/ScreenIntro';
import { formatDate } from '@/shared/format/dates';
import { spacing } from '@/shared/theme';
import { StepScreen } from './StepScreen';

function describeWeightQuestion({ value, exerciseName }) {
  const weightText = formatCompactNumber(value, 2);
  const createOption = (unit, label) => ({
    value: unit,
    label,
    description: `${weightText} ${unit}`,
    icon: Weight,
  });
  return {
    title: 'Kilograms or pounds?',
    message: `The file doesn’t say. It has ${weightText} for ${exerciseName || 'your weight'}.`,
    options: [createOption('kg', 'Kilograms'), createOption('lb', 'Pounds')],
  };
}

function describeDateQuestion({ text, dates }) {
  const createOption = (order, label) => ({
    value: order,
    label,
    description: formatDate(dates[order], 'd MMMM yyyy'),
    icon: Calendar,
  });
  return {
    title: 'Day or month first?',
    message: `The file’s dates can be read both ways. One of them is ${text}.`,
    options: [createOption('day-first', 'Day first'), createOption('month-first', 'Month first')],
  };
}

const QUESTION_DESCRIBERS = { weightUnit: describeWeightQuestion, dateOrder: describeDateQuestion };

/** Asks each of `file.questions`. No answer is preselected, because a wrong one spoils every row. */
export function QuestionsStep({ file, initialAnswers, progress, onSubmit, onCancel }) {
  const [answers, setAnswers] = useState(initialAnswers);
  const questionNames = Object.keys(file.questions);
  const isComplete = questionNames.every((name) => answers[name]);

  return (
    <StepScreen
      progress={progress}
      buttons={
        <>
          <Button label="Continue" disabled={!isComplete} onPress={() => onSubmit(answers)} />
          <Button variant="plain" label="Cancel" onPress={onCancel} />
        </>
      }
    >
      {questionNames.map((name) => {
        const { title, message, options } = QUESTION_DESCRIBERS[name](file.questions[name]);
        return (
          <View key={name} style={styles.question}>
            <ScreenIntro title={title}>{message}</ScreenIntro>
            <OptionCards
              label={title}
              options={options}
              value={answers[name]}
              onChange={(value) => setAnswers({ ...answers, [name]: value })}
            />
          </View>
        );
      })}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md, marginBottom: spacing.lg },
});
