import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import { Button, DetailHeader, EmptyState, Screen } from '../../../shared/components';
import { QueryFallback } from './QueryFallback';

/** Shown while the `query` of a list of links loads, or when the link is no longer in it. */
export function LinkFallbackScreen({ query }) {
  const navigation = useNavigation();
  return (
    <Screen header={<DetailHeader />}>
      {query.data ? (
        <EmptyState
          icon={Unlink}
          title="This coaching has ended"
          message="Nothing is shared any more. Assigned programs stay with the client."
        >
          <Button label="Done" variant="outline" isCompact onPress={() => navigation.popToTop()} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} title="Couldn't load your coaching" heights={[64, 96, 96]} />
      )}
    </Screen>
  );
}
