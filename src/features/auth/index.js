export { AuthProvider } from './components/AuthProvider';
export { ChangePasswordSheet } from './components/ChangePasswordSheet';
export { VerifyEmailSheet } from './components/VerifyEmailSheet';
export { useAccount, useRefreshAccount } from './hooks/useAccount';
export { useAuthActions, useAuthState } from './hooks/useAuthState';
export { NewPasswordScreen } from './screens/NewPasswordScreen';
