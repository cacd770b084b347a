import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  EmptyState,
  ListCard,
  ListRow,
  OfflineNotice,
  SearchField,
  SectionHeader,
  Stack,
} from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks/useToday';
import { spacing } from '../../../../shared/theme';
import { buildClientRows } from '../../utils/clientRows';
import { formatExpiry } from '../../utils/formatting';
import { ClientCard } from './ClientCard';
import { PendingInviteSheet } from './PendingInviteSheet';

export function ClientList({ clients }) {
  const navigation = useNavigation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [openLinkId, setOpenLinkId] = useState(null);
  const rows = useMemo(() => buildClientRows(clients, { query, today }), [clients, query, today]);
  const openInvite = clients.find(
    ({ linkId, status }) => linkId === openLinkId && status === 'pending',
  );

  function renderRow({ type, title, count, client, reasons }) {
    if (type === 'header') return <SectionHeader title={title} detail={count} />;
    if (type === 'client') {
      const openClient = () => navigation.navigate('ClientDetail', { linkId: client.linkId });
      return <ClientCard client={client} reasons={reasons} today={today} onPress={openClient} />;
    }
    return (
      <ListCard isDashed>
        <ListRow
          icon={Mail}
          title={client.inviteEmail}
          subtitle={formatExpiry(client.expiresAt) ?? 'Expired'}
          onPress={() => setOpenLinkId(client.linkId)}
        />
      </ListCard>
    );
  }

  return (
    <>
      <Stack gap="sm" style={styles.controls}>
        <SearchField label="Search clients" value={query} onChangeText={setQuery} />
        <OfflineNotice message="You're offline. This list may be out of date." />
      </Stack>
      <FlatList
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No one matches"
            message="Try another name or e-mail address."
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
      {openInvite && <PendingInviteSheet invite={openInvite} onClose={() => setOpenLinkId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  row: { paddingTop: spacing.sm },
});
