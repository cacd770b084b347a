import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { createApiClient } from '../../src/api/createApiClient';
import { Chip, ErrorNotice, Row, Stack, Text } from '../../src/shared/components';

const queryClient = new QueryClient();

export function DemoAccountList({ services, onSignIn }) {
  const api = createApiClient({ baseUrl: services.apiUrl });
  const accounts = useQuery(
    { queryKey: ['demoAccounts'], queryFn: () => api.get('/dev/demo-accounts') },
    queryClient,
  );

  async function storeDemoTokens({ email, password }) {
    await services.tokenStore.setTokens(await api.post('/auth/login', { email, password }));
  }

  const signIn = useMutation({ mutationFn: storeDemoTokens, onSuccess: onSignIn }, queryClient);

  return (
    <Stack gap="sm">
      <Text variant="label">Demo accounts</Text>
      <Row gap="sm" canWrap>
        {accounts.data?.items.map((account) => (
          <Chip key={account.email} label={account.label} onPress={() => signIn.mutate(account)} />
        ))}
      </Row>
      <ErrorNotice error={accounts.error ?? signIn.error} />
    </Stack>
  );
}
