import { useController } from 'react-hook-form';
import { DEFAULT_SERVING_LABEL } from '@/domain/food';
import { QUANTITIES } from '@/domain/quantities';
import { Columns } from '@/shared/components/Columns';
import { NumberField } from '@/shared/components/NumberField';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { TextField } from '@/shared/components/TextField';
import { colors } from '@/shared/theme';

/** The fields of a useFoodForm `form`. */
export function FoodFields({ form }) {
  const { field: savedField } = useController({ control: form.control, name: 'saved' });
  const macroProps = { form, quantity: QUANTITIES.macroG, placeholder: '0' };

  return (
    <>
      <TextField form={form} name="name" nextName="servingLabel" label="Name" />
      <TextField
        form={form}
        name="servingLabel"
        nextName="kcal"
        label="Serving"
        placeholder={DEFAULT_SERVING_LABEL}
        hint="Include g or ml, like “1 scoop (30 g)”, to log it by weight or volume."
        autoCapitalize="none"
      />
      <SectionLabel>Per serving</SectionLabel>
      <Columns>
        <NumberField
          form={form}
          name="kcal"
          nextName="proteinG"
          label="Calories"
          quantity={QUANTITIES.kcal}
        />
        <NumberField {...macroProps} name="proteinG" nextName="carbsG" label="Protein" />
      </Columns>
      <Columns>
        <NumberField {...macroProps} name="carbsG" nextName="fatG" label="Carbs" />
        <NumberField {...macroProps} name="fatG" label="Fat" />
      </Columns>
      <SwitchRow
        label="Save for reuse"
        description="Keeps it in your saved foods."
        accent={colors.calories}
        value={savedField.value}
        onChange={savedField.onChange}
      />
    </>
  );
}
