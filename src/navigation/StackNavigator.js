import { createNativeStackNavigator } from '@react-navigation/native-stack';

const { Navigator, Screen } = createNativeStackNavigator();

/**
 * `routes` are `{ name, getComponent, options? }`. None uses a modal `presentation`, because iOS
 * would draw it above the app's sheets and toasts; `animation: 'slide_from_bottom'` serves instead.
 */
export function StackNavigator({ routes }) {
  return (
    <Navigator screenOptions={{ headerShown: false }}>
      {routes.map((route) => (
        <Screen key={route.name} {...route} />
      ))}
    </Navigator>
  );
}
