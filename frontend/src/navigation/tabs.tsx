import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  type IconName,
  InTabContext,
  Tappable,
  Text,
} from '../components/ui';
import type { TabName } from '../hooks/use-navigation';
import { colors, radius, readable, spacing } from '../styles';
import type { Tab } from './area';
import { BottomTabs, type TabBarProps } from './navigators';
import { accountTab } from './routes/account.routes';
import { articlesTab } from './routes/articles.routes';
import { messagesTab } from './routes/messages.routes';
import { homeTab } from './routes/search.routes';
import { tripsTab } from './routes/trips.routes';

const TABS: Record<TabName, Tab & { icon: IconName; activeIcon: IconName }> = {
  Home: { ...homeTab, icon: 'map-search-outline', activeIcon: 'map-search' },
  Trips: {
    ...tripsTab,
    icon: 'bag-suitcase-outline',
    activeIcon: 'bag-suitcase',
  },
  Messages: {
    ...messagesTab,
    icon: 'message-text-outline',
    activeIcon: 'message-text',
  },
  Articles: {
    ...articlesTab,
    icon: 'book-open-page-variant-outline',
    activeIcon: 'book-open-page-variant',
  },
  Account: {
    ...accountTab,
    icon: 'account-circle-outline',
    activeIcon: 'account-circle',
  },
};
export const TAB_NAMES = Object.keys(TABS) as TabName[];

const useNoBadge = (): number => 0;

const TabButton = memo(function TabButton({
  name,
  active,
  open,
}: {
  name: TabName;
  active: boolean;
  open: (name: TabName) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, activeIcon, useBadge = useNoBadge } = TABS[name];
  const count = useBadge();
  const label = t(`common.tabs.${name}`);
  return (
    <Tappable
      role="tab"
      aria-selected={active}
      aria-label={
        count ? t('common.withUnread', { label, unread: count }) : label
      }
      onPress={() => open(name)}
      style={styles.tab}
    >
      <View>
        <Icon
          name={active ? activeIcon : icon}
          size={26}
          color={active ? 'accent' : 'secondaryText'}
        />
        {count > 0 && (
          <View style={styles.badge}>
            <Text
              variant="caption"
              bold
              color="inverse"
              allowFontScaling={false}
            >
              {count > 9 ? '9+' : count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        bold={active}
        color={active ? 'accentText' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Tappable>
  );
});

function TabBar({ state, navigation, insets }: TabBarProps): ReactElement {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as TabName}
            active={index === state.index}
            open={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  return (
    <InTabContext value>
      <BottomTabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TAB_NAMES.map((name) => (
          <BottomTabs.Screen
            key={name}
            name={name}
            component={TABS[name].screen}
          />
        ))}
      </BottomTabs.Navigator>
    </InTabContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tabs: { ...readable, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  badge: {
    position: 'absolute',
    top: -4,
    left: 16,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentText,
  },
});
