import {Tab, TabBar} from '@companion/ui';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {memo, useState, type ReactElement} from 'react';
import type {ModuleTab} from '../app/AppModule';
import {t} from '../i18n';
import {useAppDispatch, useAppSelector, useSession} from '../session/hooks';
import {appNavigation, type TabRoutes} from './routes';
import {ScreenFrame} from './ScreenFrame';

const Tabs = createBottomTabNavigator<TabRoutes>();

const SCREEN_OPTIONS = {headerShown: false};

const useTabs = () => useSession().modules.flatMap(({tab}) => tab ?? []);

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

function HomeTabBar({index}: {index: number}) {
  return (
    <TabBar>
      {useTabs().map((tab, position) => (
        <HomeTab key={tab.name} tab={tab} selected={position === index} />
      ))}
    </TabBar>
  );
}

const tabBar = ({state}: BottomTabBarProps) => (
  <HomeTabBar index={state.index} />
);
const screenLayout = ({children}: {children: ReactElement}) => (
  <ScreenFrame>{children}</ScreenFrame>
);

export function HomeTabs() {
  const dispatch = useAppDispatch();
  const tabs = useTabs();
  const [first] = useState(() =>
    tabs.find(({isInitialTab}) => isInitialTab && dispatch(isInitialTab())),
  );
  return (
    <Tabs.Navigator
      initialRouteName={first?.name}
      backBehavior="initialRoute"
      screenOptions={SCREEN_OPTIONS}
      tabBar={tabBar}
      screenLayout={screenLayout}>
      {tabs.map(({name, component}) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
