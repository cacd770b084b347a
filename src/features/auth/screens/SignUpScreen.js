import { CredentialsForm } from '../components/CredentialsForm';
import { signUpSchema } from '../utils/schemas';

export function SignUpScreen() {
  return (
    <CredentialsForm
      title="Create your account"
      message="It's free. Your health data is never sold or used for advertising."
      submitLabel="Create account"
      path="/auth/signup"
      schema={signUpSchema}
      isNewAccount
    />
  );
}
