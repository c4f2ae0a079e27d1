import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AdBar } from '../components/AdBar';
import { useServices } from '../hooks/useRuntime';
import { CardDetailScreen } from '../screens/cardDetail/CardDetailScreen';
import { DayDetailScreen } from '../screens/dayDetail/DayDetailScreen';
import { LuckyPairScreen } from '../screens/luckyPair/LuckyPairScreen';
import { PaletteScreen } from '../screens/palette/PaletteScreen';
import { SpreadScreen } from '../screens/spread/SpreadScreen';
import type { MainStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainStackParamList>();

/** The ad slot is outside the stack, so it does not move during a transition. */
export function MainNavigator(): ReactElement {
  const { AdSlot, logger } = useServices();
  return (
    <>
      <AdBar onError={error => logger.logError('AdSlot failed to render', error)}>
        <AdSlot />
      </AdBar>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CardDetail" component={CardDetailScreen} />
        <Stack.Screen name="DayDetail" component={DayDetailScreen} />
        <Stack.Screen name="Spread" component={SpreadScreen} />
        <Stack.Screen name="LuckyPair" component={LuckyPairScreen} />
        <Stack.Screen name="Palette" component={PaletteScreen} />
      </Stack.Navigator>
    </>
  );
}
