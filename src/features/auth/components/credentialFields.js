import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { FormField, IconButton } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { LIMITS } from '../../../shared/utils/limits';

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="E-mail"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      name="password"
      label="Password"
      hint={isNew && `At least ${LIMITS.password.minLength} characters.`}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          color={colors.textTertiary}
          isPlain
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CodeField(props) {
  return (
    <FormField
      name="code"
      label="Six-digit code"
      placeholder="000000"
      isNumeric
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
