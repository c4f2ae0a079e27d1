import { useRef, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

type FormScrollViewProps = Pick<ScrollViewProps, 'children' | 'style' | 'contentContainerStyle'>;

/** Scrolls to its end, where the text field is, when the keyboard reduces its height. */
export function FormScrollView(props: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const previousHeightRef = useRef(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height < previousHeightRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
    previousHeightRef.current = nativeEvent.layout.height;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      {...props}
    />
  );
}
