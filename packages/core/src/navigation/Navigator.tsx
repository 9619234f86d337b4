import {usePalette} from '@companion/ui';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState, type ComponentType, type ReactElement} from 'react';
import {useSession} from '../session/hooks';
import {HomeTabs} from './HomeTabs';
import {appNavigation, type Routes} from './routes';
import {ScreenFrame} from './ScreenFrame';

const Stack = createNativeStackNavigator<Routes>();

const SCREEN_OPTIONS = {headerShown: false};
const NO_TITLE = {enabled: false};

const screenLayout = ({
  children,
  navigation,
}: {
  children: ReactElement;
  navigation: {canGoBack(): boolean; goBack(): void};
}) => (
  <ScreenFrame onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
    {children}
  </ScreenFrame>
);

export function Navigator() {
  const {modules} = useSession();
  const [isReady, setReady] = useState(false);
  const palette = usePalette();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: {
        ...DefaultTheme.colors,
        background: palette.page,
        card: palette.surface,
      },
    }),
    [palette],
  );
  const stack = useMemo(
    () => (
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={screenLayout}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {modules.flatMap(({screens = {}}) =>
          Object.entries(screens).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name as keyof Routes}
              component={component as ComponentType}
            />
          )),
        )}
      </Stack.Navigator>
    ),
    [modules],
  );

  return (
    <>
      <NavigationContainer
        ref={appNavigation}
        theme={theme}
        documentTitle={NO_TITLE}
        onReady={() => setReady(true)}>
        {stack}
      </NavigationContainer>
      {isReady &&
        modules.map(({name, Listener}) => Listener && <Listener key={name} />)}
    </>
  );
}
