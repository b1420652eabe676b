import { formatNumber } from '@/domain/numbers';
import { Columns } from '@/shared/components/Columns';
import { FigureTile } from '@/shared/components/FigureTile';
import { colors } from '@/shared/theme';

export function TargetTiles({ targets }) {
  return (
    <Columns>
      <FigureTile
        value={formatNumber(targets.targetKcal)}
        label="kcal a day"
        accent={colors.calories}
      />
      <FigureTile
        value={`${formatNumber(targets.targetProteinG)} g`}
        label="protein a day"
        accent={colors.protein}
      />
    </Columns>
  );
}
