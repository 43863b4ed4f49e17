import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useTabBarOffset } from '../components/layout/useBottomClearance';
import { Badge, Icon, Tappable, Text } from '../components/ui';
import { labelWithBadge } from '../components/ui/Badge';
import { makeStyles } from '../theme';
import { tabs } from './registry';

const noBadge = () => 0;

function useKeyboardOpen() {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

function Tab({ tab: { label, icon, useBadge = noBadge }, isActive, onPress }) {
  const styles = useStyles();
  const count = useBadge();
  const color = isActive ? 'accent' : 'quiet';
  return (
    <Tappable
      role="tab"
      label={labelWithBadge(label, count)}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, isActive && styles.activeIcon]}>
        <Icon
          name={isActive ? icon : `${icon}-outline`}
          size={22}
          color={color}
        />
      </View>
      <Text
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </Text>
      <Badge count={count} style={styles.badge} />
    </Tappable>
  );
}

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  if (useKeyboardOpen()) return null;

  function open(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          tab={tabs.find((tab) => tab.name === route.name)}
          isActive={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, tabBar }) => ({
  bar: {
    ...shadow,
    position: 'absolute',
    left: tabBar.inset,
    right: tabBar.inset,
    height: tabBar.height,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: 30,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: {
    width: 48,
    height: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeIcon: { backgroundColor: colors.wash },
  badge: { position: 'absolute', top: 7, left: '50%', marginLeft: 5 },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
}));
