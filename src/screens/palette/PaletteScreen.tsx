import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ScrollContent, useContentPadding } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { LUCKY_COLOR_COUNT } from '../../domain/deckStructure';
import { useHistory } from '../../hooks/useHistory';
import { useSettings } from '../../hooks/useSettings';
import { GAP } from '../../theme/layout';
import type { MainScreenProps } from '../../types/navigation';
import { LoadStatus } from '../common/LoadStatus';
import { listFamilySections } from './colorFamilies';
import { FamilyPanel } from './FamilyPanel';

export function PaletteScreen({ navigation }: MainScreenProps<'Palette'>): ReactElement {
  const history = useHistory();
  const { reversalsEnabled } = useSettings();
  const padding = useContentPadding();
  const [sections] = useState(listFamilySections);
  const statistics = history.data?.statistics;
  return (
    <StackScreen title="Your colours" onBack={navigation.goBack}>
      {statistics ? (
        <FlatList
          data={sections}
          keyExtractor={section => section.title}
          initialNumToRender={4}
          contentContainerStyle={padding}
          ListHeaderComponent={
            <View style={styles.header}>
              <Text
                role="heading"
                variant="title"
              >{`${statistics.luckyColorCount} of ${LUCKY_COLOR_COUNT} colours`}</Text>
              <Text color="textMuted">Every card has two: one upright, one reversed.</Text>
              {!reversalsEnabled && (
                <Text color="accent">
                  Reversed colours need reversed cards, which are off in Settings.
                </Text>
              )}
            </View>
          }
          renderItem={({ item }) => (
            <View style={styles.section}>
              <FamilyPanel section={item} statistics={statistics} />
            </View>
          )}
        />
      ) : (
        <ScrollContent>
          <LoadStatus hasFailed={history.isError} />
        </ScrollContent>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: 4 },
  section: { paddingTop: GAP },
});
