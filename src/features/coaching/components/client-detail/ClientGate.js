import { useClients } from '../../hooks/useLinks';
import { LinkFallbackScreen } from '../LinkFallbackScreen';

/**
 * Renders `component` with the `client` of `linkId` and any other props. It unmounts when the link
 * ends, so that no query keeps the client's data.
 */
export function ClientGate({ component: Component, linkId, ...props }) {
  const query = useClients({ refetchOnMount: false });
  const client = query.data?.find((candidate) => candidate.linkId === linkId);
  return client ? <Component client={client} {...props} /> : <LinkFallbackScreen query={query} />;
}
