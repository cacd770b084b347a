import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback, useEffect } from 'react';
import { Button, EmptyState } from '../../../shared/components';
import { colors } from '../../../shared/theme';

/** Opens the paywall at once, and stays beneath it so that a purchase returns to the chat. */
export function CoachLockedState() {
  const navigation = useNavigation();
  const openPaywall = useCallback(() => {
    navigation.navigate('Paywall', { feature: 'ai_coach' });
  }, [navigation]);

  useEffect(openPaywall, [openPaywall]);

  return (
    <EmptyState
      icon={Sparkles}
      color={colors.violet}
      title="The AI coach is part of Pro"
      message="Get answers based on your own workouts, readiness, food and weight."
    >
      <Button label="See Tercet Pro" color={colors.violet} isCompact onPress={openPaywall} />
    </EmptyState>
  );
}
