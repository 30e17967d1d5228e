import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { RootParamList, ScreenGroup } from './types';

type StackScreens = Partial<ScreenGroup<RootParamList>>;

const Stack = createNativeStackNavigator();

/** The first entry of `screens` is the initial route. Each screen draws its own header. */
export function ScreenStack({ screens }: { screens: StackScreens }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
