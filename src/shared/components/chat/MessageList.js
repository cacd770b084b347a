import { Chat, darkTheme } from '@flyerhq/react-native-chat-ui';
import { StyleSheet } from 'react-native';
import { formatTimeOfDay } from '../../formatTimeOfDay';
import { useToday } from '../../hooks/useToday';
import { colors, spacing, textStyles } from '../../theme';
import { formatRelativeDay, getLocalDay } from '../../utils/days';
import { Stack } from '../layout';
import { Text } from '../Text';
import { ChatBubble } from './ChatBubble';
import { TypingIndicator } from './TypingIndicator';

const OWN_AUTHOR = { id: 'own' };
const OTHER_AUTHOR = { id: 'other' };

const CHAT_THEME = {
  ...darkTheme,
  colors: { ...darkTheme.colors, background: colors.background, primary: colors.textPrimary },
  fonts: {
    ...darkTheme.fonts,
    // The margins offset chat-ui's fixed 16 points above a date and 32 below it.
    dateDividerTextStyle: {
      ...textStyles.metric,
      marginTop: -spacing.md,
      marginBottom: -spacing.gutter,
    },
  },
};

function toChatMessage(message) {
  return {
    id: message.id,
    type: 'custom',
    author: message.isOwn ? OWN_AUTHOR : OTHER_AUTHOR,
    createdAt: Date.parse(message.sentAt),
    metadata: message,
  };
}

/** Adapts chat-ui, which groups, dates and pages the messages. ChatThread documents the props. */
export function MessageList({
  messages,
  renderCard,
  isTyping,
  footer,
  hasEarlierMessages,
  onLoadEarlier,
}) {
  const today = useToday();

  function formatDateHeader(timeMs) {
    return `${formatRelativeDay(getLocalDay(timeMs), today)} · ${formatTimeOfDay(timeMs)}`;
  }

  function renderBubble({ message: { metadata: message }, nextMessageInGroup }) {
    return (
      <Stack gap="xs" align={message.isOwn ? 'flex-end' : 'flex-start'}>
        {renderCard?.(message) || (
          <ChatBubble text={message.text} isOwn={message.isOwn} hasTail={!nextMessageInGroup} />
        )}
        {Boolean(message.caption) && (
          <Text variant="caption" color={message.isFailed ? colors.red : undefined}>
            {message.caption}
          </Text>
        )}
      </Stack>
    );
  }

  return (
    <Chat
      user={OWN_AUTHOR}
      messages={messages.map(toChatMessage)}
      theme={CHAT_THEME}
      renderBubble={renderBubble}
      customDateHeaderText={formatDateHeader}
      // chat-ui's composer has no labels and no Android keyboard handling.
      customBottomComponent={() => null}
      isLastPage={!hasEarlierMessages}
      onEndReached={onLoadEarlier}
      flatListProps={{
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: styles.content,
        // The list is inverted, so its header is at the bottom.
        ListHeaderComponentStyle: styles.footer,
        ListHeaderComponent: (
          <Stack>
            {isTyping && <TypingIndicator />}
            {footer}
          </Stack>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  // chat-ui leaves 16 points at the right of a message; this completes the gutter.
  content: { flexGrow: 1, paddingRight: spacing.xs },
  footer: { paddingLeft: spacing.gutter, paddingRight: spacing.lg },
});
