import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import type { DayRecord } from '../../types/journal';

interface HistoryScroll {
  listRef: RefObject<FlatList<DayRecord> | null>;
  handleHistoryLayout: (event: LayoutChangeEvent) => void;
}

/** If `isEnabled`, scrolls the list once to the view that receives `handleHistoryLayout`. */
export function useScrollToHistory(isEnabled: boolean): HistoryScroll {
  const listRef = useRef<FlatList<DayRecord>>(null);
  const [offset, setOffset] = useState<number | null>(null);

  useEffect(() => {
    if (offset !== null) {
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  }, [offset]);

  function handleHistoryLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (isEnabled && offset === null) {
      setOffset(nativeEvent.layout.y);
    }
  }

  return { listRef, handleHistoryLayout };
}
