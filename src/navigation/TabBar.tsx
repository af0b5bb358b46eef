import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable, useToastClearance, type IconName } from '@/components';
import { colors, shadows, sizes } from '@/theme/tokens';

const ICON_SIZE = 24;

/** Returns a `tabBarIcon` option that fills the icon of the focused tab. */
export function createTabIcon(
  focusedName: IconName,
  unfocusedName: IconName,
): (props: { focused: boolean; size: number }) => ReactElement {
  return function TabIcon({ focused, size }) {
    return focused ? (
      <Icon name={focusedName} size={size} color="primary" />
    ) : (
      <Icon name={unfocusedName} size={size} color="secondary" />
    );
  };
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  useToastClearance(sizes.tabBar);
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-sheet bg-surface px-1.5"
      style={{ ...shadows.bar, paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'secondary';

        function handlePress(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            accessibilityLabel={title}
            onPress={handlePress}
            className="flex-1 items-center pb-2"
          >
            <View className={`mb-2 h-1 w-9 rounded-b-full ${isFocused ? 'bg-primary' : ''}`} />
            {tabBarIcon?.({ focused: isFocused, color: colors[color], size: ICON_SIZE })}
            <Text
              variant="caption"
              weight={isFocused ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
