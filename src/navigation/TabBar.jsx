import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../context/ThemeContext';

// Five labels must fit on a phone 320 points wide.
const MAX_LABEL_FONT_SCALE = 1.2;

/** @param {{tabs: import('./routes').Route[]} & import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ tabs, state, navigation, insets }) {
  const { tw, colors } = useTheme();

  function handlePress(route, isSelected) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        tw`-mt-2 flex-row rounded-t-3xl bg-card px-2`,
        {
          paddingBottom: Math.max(insets.bottom - 6, 2),
          boxShadow: `0 -2px 12px ${colors.black}1F`,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handlePress(route, isSelected)}
            style={tw`flex-1 items-center gap-0.5 pb-1.5 pt-2.5`}
          >
            <Icon icon={tabs[index].icon} tone={tone} size={24} />
            <AppText
              variant="badge"
              weight={isSelected ? 'bold' : 'medium'}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
