import {useRef} from 'react';
import {View} from 'react-native';
import {BottomSheet} from '../BottomSheet/BottomSheet';
import {Icon} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {ListRow} from '../ListRow/ListRow';
import {useGuardedPress} from '../PressableScale/useGuardedPress';

/**
 * `actions` are `{label, description, icon, isDestructive, isSelected,
 * isDisabled, onPress}`; falsy entries are skipped. The chosen one runs after
 * the sheet is hidden, so it may open another.
 */
export function ActionSheet({actions, onClose, ...sheetProps}) {
  const chosenActionRef = useRef(null);
  const {handlePress: runChosenAction} = useGuardedPress(() => {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    return action?.onPress();
  });

  return (
    <BottomSheet onClose={onClose} onHidden={runChosenAction} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map((action, index) => (
          <ListRow
            key={index}
            left={
              action.icon && (
                <IconTile
                  icon={action.icon}
                  size={36}
                  tone={action.isDestructive ? 'error' : 'primary'}
                />
              )
            }
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'text'}
            subtitle={action.description}
            right={action.isSelected && <Icon name="check" color="primary" />}
            role={action.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={action.isSelected}
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => {
              chosenActionRef.current = action;
              onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
