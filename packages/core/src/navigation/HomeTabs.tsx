import {Tab, TabBar} from '@companion/ui';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ModuleTab} from '../app/AppModule';
import {useOfferedModules} from '../app/useOfferedModules';
import {t} from '../i18n';
import {useAppSelector} from '../session/hooks';
import {appNavigation, type TabRoutes} from './routes';
import {ScreenFrame} from './ScreenFrame';
import {useInitialTab} from './useInitialTab';

const Tabs = createBottomTabNavigator<TabRoutes>();

const SCREEN_OPTIONS = {headerShown: false};

const useTabs = () => useOfferedModules().flatMap(({tab}) => tab ?? []);

const HomeTab = memo(
  ({
    tab: {name, label, icon, selectCount},
    selected,
  }: {
    tab: ModuleTab;
    selected: boolean;
  }) => {
    const count = useAppSelector(state => selectCount?.(state) ?? 0);
    return (
      <Tab
        icon={icon}
        label={label}
        fullLabel={count > 0 ? t('tabWithCount', {label, total: count}) : label}
        count={count}
        selected={selected}
        onPress={() => appNavigation.navigate('Home', {screen: name})}
      />
    );
  },
);

function HomeTabBar({selected}: {selected?: string}) {
  return (
    <TabBar>
      {useTabs().map(tab => (
        <HomeTab key={tab.name} tab={tab} selected={tab.name === selected} />
      ))}
    </TabBar>
  );
}

const tabBar = ({state}: BottomTabBarProps) => (
  <HomeTabBar selected={state.routes[state.index]?.name} />
);
const screenLayout = ({children}: {children: ReactElement}) => (
  <ScreenFrame>{children}</ScreenFrame>
);

export function HomeTabs() {
  const tabs = useTabs();
  const initial = useInitialTab(tabs);
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={initial.onTouch}>
      <Tabs.Navigator
        initialRouteName={initial.name}
        backBehavior="initialRoute"
        screenOptions={SCREEN_OPTIONS}
        tabBar={tabBar}
        screenLayout={screenLayout}>
        {tabs.map(({name, component}) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
