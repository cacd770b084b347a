import { randomUUID } from 'node:crypto';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AuthProvider } from '../src/features/auth/components/AuthProvider';
import { useProfileQuery } from '../src/features/profile/hooks/useProfile';
import { StackNavigator } from '../src/navigation/StackNavigator';
import { SheetHost, ToastHost } from '../src/shared/components';
import { ServicesContext } from '../src/shared/hooks/useServices';
import { openRecordStore } from '../src/storage/openRecordStore';
import { createTestServices } from './createTestServices';
import { buildProfile, buildTokens, USER_ID } from './factories';

const UPDATED_AT = '2020-01-01T00:00:00.000Z';

const PreviousScreen = () => <Text>Previous screen</Text>;

function TestNavigator({ component, params, routes, onNavigate }) {
  if (!useProfileQuery().data) return null;
  return (
    <GestureHandlerRootView testID="test-root">
      <NavigationContainer
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
        onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
      >
        <SheetHost>
          <StackNavigator
            routes={[
              { name: 'Previous', component: PreviousScreen },
              { name: 'Subject', component },
              ...routes,
            ]}
          />
        </SheetHost>
        <ToastHost />
      </NavigationContainer>
    </GestureHandlerRootView>
  );
}

async function seedStorage(keyValueStore, records, localValues) {
  const recordStore = await openRecordStore(keyValueStore, USER_ID);
  const changes = Object.entries(records).flatMap(([collection, items]) =>
    items.map(({ id = randomUUID(), ...fields }) => ({
      collection,
      id,
      record: { id, updatedAt: UPDATED_AT, ...fields },
    })),
  );
  await recordStore.applyChangePage('0', { changes, cursor: '1', hasMore: false });
  for (const [name, value] of Object.entries(localValues))
    await recordStore.storage.writeValue(`values/${name}`, value);
}

/**
 * Renders the screen `component` for a signed-in user, on the real providers and record store.
 *
 * @param options.records Synced records by collection.
 * @param options.localValues Values of `useLocalValue` by name, such as `{ tier: 'pro' }`.
 * @param options.http See `createFakeHttpAdapter`. Without handlers the phone is offline.
 * @param options.settings The fakes' settings, such as `{ cameraPermission: 'denied' }`.
 * @param options.routes Further real routes. Navigating to any other calls the `onNavigate` mock.
 */
export async function renderWithProviders(component, options = {}) {
  const { params, profile, records, localValues = {}, http, settings, routes = [] } = options;
  const services = {
    ...createTestServices({ tokens: buildTokens(), http, settings }),
    ...options.services,
  };
  await seedStorage(
    services.keyValueStore,
    { profiles: [buildProfile(profile)], ...records },
    localValues,
  );
  const onNavigate = jest.fn();

  render(
    <ServicesContext value={services}>
      <AuthProvider>
        <TestNavigator
          component={component}
          params={params}
          routes={routes}
          onNavigate={onNavigate}
        />
      </AuthProvider>
    </ServicesContext>,
  );
  await screen.findByTestId('test-root');

  /** Reads `collection` from persisted storage, as the next launch would. */
  async function readRecords(collection) {
    return (await openRecordStore(services.keyValueStore, USER_ID)).getRecords(collection);
  }

  return { services, onNavigate, readRecords };
}
