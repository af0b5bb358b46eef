import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PressHandler } from '../controls/Touchable';
import type { IconName } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { BottomSheet, type SheetProps } from './BottomSheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  onPress: PressHandler;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetProps {
  /** False entries are skipped, so an action can be written as `canEdit && { ... }`. */
  actions: (SheetAction | false)[];
}

/** Closes itself, then runs the pressed action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action, index, visibleActions) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              accessibilityLabel={action.label}
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'neutral'}
              hasDivider={index < visibleActions.length - 1}
              onPress={() => {
                sheetProps.onClose();
                return action.onPress();
              }}
            />
          ))}
      </View>
    </BottomSheet>
  );
}
