import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Field } from './Field';
import { InputBox } from './InputBox';

/**
 * The text field `name` of a useSchemaForm `form`. With `nextName`, the return key is Next and
 * focuses that field. Other props go to the InputBox.
 */
export function TextField({ ref, form, name, nextName, label, hint, ...inputProps }) {
  const {
    field: { ref: registerInput, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);
  // The form focuses the first invalid field, and setFocus finds the next one.
  useImperativeHandle(registerInput, () => ({ focus: () => inputRef.current?.focus() }), []);

  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      <InputBox
        ref={inputRef}
        label={label}
        value={value}
        onChangeText={onChange}
        hasError={Boolean(error)}
        onNext={nextName && (() => form.setFocus(nextName))}
        {...inputProps}
      />
    </Field>
  );
}
