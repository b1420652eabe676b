import { useController } from 'react-hook-form';
import { Field } from '@/shared/components/Field';
import { OptionCards } from '@/shared/components/OptionCards';

/** The form field `name` as OptionCards. `onChosen` runs after each choice. */
export function ChoiceField({ form, name, label, options, onChosen }) {
  const { field, fieldState } = useController({ control: form.control, name });

  function chooseOption(value) {
    field.onChange(value);
    return onChosen?.();
  }

  return (
    <Field errorMessage={fieldState.error?.message}>
      <OptionCards label={label} options={options} value={field.value} onChange={chooseOption} />
    </Field>
  );
}
