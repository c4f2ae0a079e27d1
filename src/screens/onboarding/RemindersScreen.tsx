import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/artwork/BrandMark';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { useCompleteOnboarding } from '../../hooks/useSettings';
import { useIsCompactWindow } from '../../theme/windowSize';
import { OnboardingLayout } from './OnboardingLayout';
import { ReminderTimeCard } from './ReminderTimeCard';

export function RemindersScreen(): ReactElement {
  const isCompact = useIsCompactWindow();
  const completeOnboarding = useCompleteOnboarding();
  const [morningTime, setMorningTime] = useState(DEFAULT_SETTINGS.morningTime);
  const [eveningTime, setEveningTime] = useState(DEFAULT_SETTINGS.eveningTime);

  const footer = (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {'Your phone asks for permission next.\nDawncard works either way.'}
      </Text>
      <Button
        label="Get started"
        isBusy={completeOnboarding.isPending}
        onPress={() => completeOnboarding.mutate({ morningTime, eveningTime })}
      />
    </>
  );
  return (
    <OnboardingLayout footer={footer}>
      <View style={[styles.mark, !isCompact && styles.bottomPadding]}>
        <BrandMark size={isCompact ? 60 : 104} hasBackground />
      </View>
      <View style={[styles.introduction, !isCompact && styles.bottomPadding]}>
        <Text role="heading" variant="title" align="center">
          Two quiet reminders
        </Text>
        <Text color="textMuted" align="center">
          Change them any time in Settings.
        </Text>
      </View>
      <ReminderTimeCard id="morning" time={morningTime} onChange={setMorningTime} />
      <ReminderTimeCard id="evening" time={eveningTime} onChange={setEveningTime} />
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center' },
  introduction: { gap: 4 },
  bottomPadding: { paddingBottom: 12 },
});
