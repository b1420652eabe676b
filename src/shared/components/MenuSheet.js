import { useRef } from 'react';
import { colors } from '../theme';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/**
 * A sheet of `actions`, each `{ label, icon, onPress, description?, isDestructive? }`; falsy items
 * are left out. An action runs after the sheet has closed, so it may navigate or open a sheet.
 */
export function MenuSheet({ actions, ...sheetProps }) {
  const sheetRef = useRef(null);

  async function runAction(action) {
    await sheetRef.current.dismiss();
    await action.onPress();
  }

  return (
    <Sheet ref={sheetRef} {...sheetProps}>
      <RowGroup>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            accent={action.isDestructive ? colors.error : undefined}
            titleColor={action.isDestructive ? colors.error : undefined}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
