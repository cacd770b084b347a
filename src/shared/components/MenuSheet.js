import { View } from 'react-native';
import { colors } from '../theme';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A list of `actions`: `{ label, description?, icon, isDestructive?, onPress }`. Falsy entries are
 * skipped. Choosing one calls `onClose`, then its `onPress`.
 */
export function MenuSheet({ actions, onClose, ...props }) {
  function runAction({ onPress }) {
    onClose();
    onPress();
  }

  return (
    <Sheet onClose={onClose} {...props}>
      <View>
        {actions.filter(Boolean).map((action) => {
          const color = action.isDestructive ? colors.red : undefined;
          return (
            <ListRow
              key={action.label}
              label={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              iconColor={color}
              titleColor={color}
              accessory={null}
              onPress={() => runAction(action)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
