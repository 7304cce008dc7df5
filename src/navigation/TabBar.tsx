import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { TAB_ROLE } from '../components/accessibility';
import { createThemedStyles } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';
import type { TabParamList } from './types';

const TABS = {
  Collection: { icon: 'th-large', labelKey: 'common.tabs.collection' },
  Locations: { icon: 'map-marker-alt', labelKey: 'common.tabs.locations' },
  Explore: { icon: 'compass', labelKey: 'common.tabs.explore' },
  Wishlist: { icon: 'heart', labelKey: 'common.tabs.wishlist' },
  Stats: { icon: 'chart-pie', labelKey: 'common.tabs.stats' },
} as const;

type TabName = keyof TabParamList;

interface TabButtonProps {
  name: TabName;
  routeKey: string;
  badge: string | number | undefined;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

function TabButton({ name, routeKey, badge, isSelected, navigation }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, labelKey } = TABS[name];
  const label = t(labelKey);
  const color = isSelected ? 'accentText' : 'textMuted';

  function handlePress() {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      accessibilityLabel={badge ? t('common.tabs.withBadge', { label, badge }) : label}
      onPress={handlePress}
      style={styles.tab}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </AppText>
      {!!badge && (
        <View style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="onDangerFill"
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {badge}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as TabName}
          routeKey={key}
          badge={descriptors[key]?.options.tabBarBadge}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  label: { fontSize: 11, fontWeight: '500' },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '55%',
    minWidth: 17,
    height: 17,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.dangerFill,
  },
  badgeText: { fontSize: 10 },
}));
