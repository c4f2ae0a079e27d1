import type { ReactElement } from 'react';
import { Divider } from '../../components/Divider';
import { Panel } from '../../components/Panel';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { getOrientation } from '../../data/deck';
import type { MainScreenProps } from '../../types/navigation';
import { ColorDaysRow } from './ColorDaysRow';
import { ColorPanel } from './ColorPanel';
import { ItemPanel } from './ItemPanel';
import { OtherOrientationRow } from './OtherOrientationRow';

export function LuckyPairScreen({ navigation, route }: MainScreenProps<'LuckyPair'>): ReactElement {
  const { cardId, reversed } = route.params;
  const orientation = getOrientation({ cardId, reversed });

  // The key scrolls back to the swatch when the orientation changes.
  return (
    <StackScreen title="Lucky colour and item" onBack={navigation.goBack}>
      <ScrollContent key={orientation.luckyColorHex}>
        <ColorPanel orientation={orientation} />
        <ItemPanel orientation={orientation} />
        <Panel variant="rows">
          <OtherOrientationRow
            orientation={getOrientation({ cardId, reversed: !reversed })}
            onPress={() => navigation.setParams({ reversed: !reversed })}
          />
          <Divider />
          <ColorDaysRow card={orientation} />
        </Panel>
      </ScrollContent>
    </StackScreen>
  );
}
