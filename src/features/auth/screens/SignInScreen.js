import { CredentialsForm } from '../components/CredentialsForm';
import { signInSchema } from '../utils/schemas';

export function SignInScreen() {
  return (
    <CredentialsForm
      title="Welcome back"
      message="Sign in to pick up where you left off."
      submitLabel="Sign in"
      path="/auth/login"
      schema={signInSchema}
    />
  );
}
