import { ScrollView, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { MessageList } from './MessageList';

/**
 * A conversation that fills a Screen with `isScrollable={false}`, and shrinks above the keyboard.
 * The child is its ChatComposer.
 *
 * @param props.messages Newest first: `{ id, isOwn, sentAt, text, caption?, isFailed? }`. `caption`
 * is a line beneath the message, such as "Read". Further fields pass to `renderCard`.
 * @param props.renderCard Returns the element that replaces a message's bubble, or nothing. Screen
 * readers treat a message as one element, so a card has at most one control.
 * @param props.isTyping Shows that a reply is being written.
 * @param props.footer Shown beneath the newest message.
 * @param props.onLoadEarlier Called near the oldest message while `hasEarlierMessages`. Async.
 * @param props.emptyState Shown instead of an empty list.
 */
export function ChatThread({ messages, emptyState, children, ...listProps }) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The value is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -keyboardOffset.value - bottomInset),
  }));

  return (
    <Animated.View style={[styles.thread, keyboardStyle]}>
      {messages.length > 0 ? (
        <MessageList messages={messages} {...listProps} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.emptyContent}
        >
          {emptyState}
        </ScrollView>
      )}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
