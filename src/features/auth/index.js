export { AuthProvider } from './components/AuthProvider';
export { useAccount, useRefreshAccount } from './hooks/useAccount';
export { useAuthActions, useAuthState } from './hooks/useAuthState';
export { NewPasswordScreen } from './screens/NewPasswordScreen';
