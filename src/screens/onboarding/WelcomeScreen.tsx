import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardFan } from '../../components/artwork/CardFan';
import { Halo } from '../../components/artwork/Halo';
import { StarField } from '../../components/artwork/StarField';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { BRAND_COLORS } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useIsCompactWindow } from '../../theme/windowSize';
import type { IconName } from '../../types/icon';
import type { RootScreenProps } from '../../types/navigation';
import { OnboardingLayout } from './OnboardingLayout';

const MOON_AND_SUN_CARD_IDS = [18, 19] as const;

const PRINCIPLES: readonly { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'eye-outline',
    title: 'No fortune-telling',
    text: 'You see what the card shows. What it means for your day is yours to say.',
  },
  {
    icon: 'information-outline',
    title: 'For entertainment',
    text: 'For medical, legal or money decisions, consult a professional.',
  },
  {
    icon: 'cellphone-lock',
    title: 'Only on this phone',
    text: 'No account and no backup. Your records never leave this phone.',
  },
];

/** The artwork takes the height that the text and the button leave free. */
function getArtworkHeight(windowHeight: number): number {
  return Math.min(Math.max(windowHeight * 0.68 - 252, 120), 350);
}

export function WelcomeScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const isCompact = useIsCompactWindow();
  const artworkHeight = getArtworkHeight(useWindowDimensions().height);
  return (
    <OnboardingLayout
      footer={
        <Button label="Continue" onPress={() => navigation.navigate('OnboardingReminders')} />
      }
    >
      <View style={[layout.center, { height: artworkHeight }]}>
        <StarField />
        <Halo size={artworkHeight} color={BRAND_COLORS.halo} />
        <CardFan
          cardWidth={Math.round(artworkHeight * 0.385)}
          sideCardIds={MOON_AND_SUN_CARD_IDS}
        />
      </View>
      <View style={styles.name}>
        <Text role="heading" variant="display" align="center">
          Dawncard
        </Text>
        <Text variant={isCompact ? 'bodySerifSmall' : 'bodySerif'} color="textMuted" align="center">
          {'A card each morning.\nA line each night.'}
        </Text>
      </View>
      {PRINCIPLES.map(({ icon, title, text }) => (
        <View key={title} style={[layout.row, !isCompact && styles.principle]}>
          <Icon name={icon} />
          <View style={layout.fill}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textMuted">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  name: { gap: 2, paddingBottom: 4 },
  principle: { paddingHorizontal: 12 },
});
