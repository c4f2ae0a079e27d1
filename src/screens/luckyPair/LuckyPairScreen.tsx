import { useRef, type ReactElement } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import { Divider } from '../../components/Divider';
import { Panel } from '../../components/Panel';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { getOrientation } from '../../data/deck';
import { formatColorLabel } from '../../domain/labels';
import type { MainScreenProps } from '../../types/navigation';
import { ColorDaysRow } from './ColorDaysRow';
import { ColorPanel } from './ColorPanel';
import { ItemPanel } from './ItemPanel';
import { OtherOrientationRow } from './OtherOrientationRow';

export function LuckyPairScreen({ navigation, route }: MainScreenProps<'LuckyPair'>): ReactElement {
  const { cardId, reversed } = route.params;
  const orientation = getOrientation({ cardId, reversed });
  const otherOrientation = getOrientation({ cardId, reversed: !reversed });
  const scrollViewRef = useRef<ScrollView>(null);

  function switchOrientation(): void {
    navigation.setParams({ reversed: !reversed });
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(formatColorLabel(otherOrientation));
  }

  return (
    <StackScreen title="Lucky colour and item" onBack={navigation.goBack}>
      <ScrollContent ref={scrollViewRef}>
        <ColorPanel orientation={orientation} />
        <ItemPanel orientation={orientation} />
        <Panel variant="rows">
          <OtherOrientationRow orientation={otherOrientation} onPress={switchOrientation} />
          <Divider />
          <ColorDaysRow card={orientation} />
        </Panel>
      </ScrollContent>
    </StackScreen>
  );
}
