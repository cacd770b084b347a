import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity } from 'expo-widgets';

// The 'widget' directive turns this function into source text for the widget extension, so it can
// use only its props and the SwiftUI components. SwiftUI counts `timerInterval` down by itself.
function RestTimerLayout({ startedAtMs, endsAtMs, title, alertTitle, body, color }, environment) {
  'widget';
  const timerInterval = { lower: new Date(startedAtMs), upper: new Date(endsAtMs) };
  const icon = <Image systemName="timer" color={color} />;
  const renderCountdown = (size, width) => (
    <Text
      timerInterval={timerInterval}
      countsDown
      modifiers={[
        font({ size, weight: 'bold' }),
        monospacedDigit(),
        foregroundStyle(color),
        multilineTextAlignment('trailing'),
        frame({ width, alignment: 'trailing' }),
      ]}
    />
  );
  const details = (
    <VStack spacing={10} modifiers={[padding({ all: 16 })]}>
      <HStack spacing={12}>
        <VStack alignment="leading" spacing={2}>
          <Text modifiers={[font({ size: 17, weight: 'bold' })]}>
            {environment.isStale ? alertTitle : title}
          </Text>
          <Text modifiers={[font({ size: 14 })]}>{body}</Text>
        </VStack>
        <Spacer />
        {renderCountdown(36, 110)}
      </HStack>
      <ProgressView
        timerInterval={timerInterval}
        countsDown
        modifiers={[tint(color), labelsHidden()]}
      />
    </VStack>
  );

  return {
    banner: details,
    expandedBottom: details,
    compactLeading: icon,
    compactTrailing: renderCountdown(14, 44),
    minimal: icon,
  };
}

export const restTimerActivity = createLiveActivity('RestTimer', RestTimerLayout);
