import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ApiContext } from '../../../api/useApi';
import { ErrorState, Screen } from '../../../shared/components';
import { useServices } from '../../../shared/hooks/useServices';
import { AccountDataProvider } from '../../../sync/AccountDataProvider';
import { createServerQueryClient } from '../../../sync/ServerCacheProvider';
import { createAuthStore } from '../createAuthStore';
import { AuthContext } from '../hooks/useAuthState';

function AnonymousDataProvider({ apiClient, children }) {
  const [queryClient] = useState(createServerQueryClient);
  return (
    <ApiContext value={apiClient}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

/** Restores the stored sign-in, and gives its children that account's data or an anonymous API. */
export function AuthProvider({ children }) {
  const services = useServices();
  const [authStore] = useState(() => createAuthStore(services));
  const { isRestoring, restoreError, connection } = useStore(authStore.stateStore);
  const { restoreSignIn } = authStore.actions;

  useEffect(() => {
    restoreSignIn();
  }, [restoreSignIn]);

  if (restoreError) {
    return (
      <Screen>
        <ErrorState
          title="Couldn't open your data"
          message="Nothing was deleted. Check that your phone has free space, then try again."
          onRetry={restoreSignIn}
        />
      </Screen>
    );
  }
  if (isRestoring) return null;
  return (
    <AuthContext value={authStore}>
      {connection ? (
        <AccountDataProvider {...connection}>{children}</AccountDataProvider>
      ) : (
        <AnonymousDataProvider apiClient={authStore.anonymousClient}>
          {children}
        </AnonymousDataProvider>
      )}
    </AuthContext>
  );
}
