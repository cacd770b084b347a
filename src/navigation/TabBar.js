import Apple from 'lucide-react-native/icons/apple';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { ResumeWorkoutBar } from '../features/workout';
import { Text, Touchable } from '../shared/components';
import { colors, sizes, spacing } from '../shared/theme';
import { useTabPreloading } from './useTabPreloading';

const ICONS = { Today: Sun, Train: Dumbbell, Food: Apple, Body: PersonStanding, Coach: Users };

export function TabBar({ state, navigation, insets }) {
  useTabPreloading(navigation);

  function renderTab(route, index) {
    const isSelected = index === state.index;
    const color = isSelected ? colors.textPrimary : colors.textTertiary;
    const Icon = ICONS[route.name];
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={route.name}
        aria-selected={isSelected}
        haptic="selection"
        onPress={() => navigation.navigate(route.name)}
        style={styles.tab}
      >
        <Icon size={22} color={color} />
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {route.name}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <ResumeWorkoutBar />
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
      >
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { fontSize: 11, letterSpacing: 0.8 },
});
