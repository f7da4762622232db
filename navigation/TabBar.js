import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { themedStyles } from '../context/ThemeContext';
import { RADIUS, TAB_BAR } from '../utils/theme';
import TabButton from './TabButton';

const BOUNCE = { duration: 380, dampingRatio: 0.72 };

export default function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();
  const position = useSharedValue(state.index);
  useEffect(() => position.set(withSpring(state.index, BOUNCE)), [position, state.index]);
  // The pill's lane is one tab wide, so it moves by percentages and nothing needs measuring.
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));

  function pressTab({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.place, { bottom: insets.bottom + TAB_BAR.margin }]}>
      <View style={styles.capsule}>
        <View role="tablist" style={styles.tabs}>
          <Animated.View style={[styles.lane, { width: `${100 / state.routes.length}%` }, sliding]}>
            <View style={styles.pill} />
          </Animated.View>
          {state.routes.map(({ key, name }, i) => (
            <TabButton
              key={key}
              label={tabs[name].label ?? name}
              icon={tabs[name].icon}
              active={i === state.index}
              onPress={() => pressTab({ key, name })}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  place: {
    position: 'absolute',
    left: 20,
    right: 20,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: 480,
    height: TAB_BAR.height,
    paddingHorizontal: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.tint,
    boxShadow: shadows.floating,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  lane: { position: 'absolute', height: '100%', alignItems: 'center', justifyContent: 'center' },
  pill: {
    width: '92%',
    maxWidth: 58,
    height: 46,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
}));
