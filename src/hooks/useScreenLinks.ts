import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { DrawnCard } from '../types/deck';
import type { MainNavigation } from '../types/navigation';
import type { DayKey } from '../types/time';

interface ScreenLinks {
  openToday: () => void;
  openCardDetail: (cardId: number) => void;
  openCardHistory: (cardId: number) => void;
  openDayDetail: (dayKey: DayKey) => void;
  openLogDay: (dayKey: DayKey) => void;
  openSpread: (dayKey: DayKey) => void;
  openLuckyPair: (card: DrawnCard) => void;
  openPalette: () => void;
}

/** Returns stable functions that open the app's screens. */
export function useScreenLinks(): ScreenLinks {
  const navigation = useNavigation<MainNavigation>();
  return useMemo(
    () => ({
      openToday: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
      openCardDetail: cardId => navigation.navigate('CardDetail', { cardId }),
      openCardHistory: cardId =>
        navigation.navigate('CardDetail', { cardId, startsAtHistory: true }),
      openDayDetail: dayKey => navigation.navigate('DayDetail', { dayKey }),
      openLogDay: dayKey => navigation.navigate('LogDay', { dayKey }),
      openSpread: dayKey => navigation.navigate('Spread', { dayKey }),
      openLuckyPair: ({ cardId, reversed }) =>
        navigation.navigate('LuckyPair', { cardId, reversed }),
      // The palette and a pair link to each other. `pop` keeps that cycle from growing the stack.
      openPalette: () => navigation.navigate('Palette', undefined, { pop: true }),
    }),
    [navigation],
  );
}
