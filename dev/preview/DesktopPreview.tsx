import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BrandView } from '../../src/components/BrandView';
import { Text } from '../../src/components/Text';
import { BRAND_COLORS } from '../../src/theme/colors';
import { layout } from '../../src/theme/layout';
import type { StandIns } from '../createStandIns';
import { SCENARIOS } from '../scenarios';
import { ControlGroup } from './ControlGroup';
import {
  DECK_REVIEW_SCENARIO,
  getQueryParameter,
  PERSISTENT_SCENARIO,
  setQueryParameter,
} from './queryString';
import { StandInControls } from './StandInControls';

/** Shows the app in a phone-sized frame, which gives it a window of that size, beside its controls. */
export function DesktopPreview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [standIns, setStandIns] = useState<StandIns>();

  // react-native-web reports this event as a return to the foreground.
  function resumeApp(): void {
    frameRef.current?.contentDocument?.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <BrandView style={[layout.fill, layout.center, styles.page]}>
      <View style={styles.phone}>
        <iframe
          ref={frameRef}
          title="Dawncard"
          src={`/${window.location.search}`}
          onLoad={event => setStandIns(event.currentTarget.contentWindow?.standIns)}
        />
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.controls}>
        <Text role="heading" variant="title">
          Dawncard preview
        </Text>
        <ControlGroup
          title="Scenario"
          options={[PERSISTENT_SCENARIO, ...Object.keys(SCENARIOS), DECK_REVIEW_SCENARIO]}
          selectedOption={getQueryParameter('scenario') ?? PERSISTENT_SCENARIO}
          onSelect={name => setQueryParameter('scenario', name)}
        />
        <ControlGroup
          title="Text size"
          options={['1', '1.3', '2']}
          selectedOption={getQueryParameter('fontScale') ?? '1'}
          onSelect={scale => setQueryParameter('fontScale', scale)}
        />
        {standIns && <StandInControls standIns={standIns} onChange={resumeApp} />}
      </ScrollView>
    </BrandView>
  );
}

const BEZEL_WIDTH = 8;

const styles = StyleSheet.create({
  page: { flexDirection: 'row', gap: 40, padding: 12 },
  phone: {
    width: 390 + 2 * BEZEL_WIDTH,
    height: 844 + 2 * BEZEL_WIDTH,
    maxHeight: '100%',
    borderWidth: BEZEL_WIDTH,
    borderColor: BRAND_COLORS.border,
    borderRadius: 30,
    overflow: 'hidden',
  },
  panel: { maxWidth: 560, maxHeight: '100%' },
  controls: { gap: 20 },
});
