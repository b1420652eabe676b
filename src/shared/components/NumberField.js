import { getQuantitySymbol } from '@/domain/quantities';
import { TextField } from './TextField';

/**
 * A TextField for one of QUANTITIES, with its keypad and unit. Its value stays text, exactly as
 * typed, until the form's createInputSchema parses it.
 */
export function NumberField({ quantity, units = 'metric', ...fieldProps }) {
  return (
    <TextField
      variant="figureLarge"
      inputMode={quantity.decimalCount === 0 ? 'numeric' : 'decimal'}
      selectTextOnFocus
      suffix={getQuantitySymbol(quantity, units)}
      {...fieldProps}
    />
  );
}
