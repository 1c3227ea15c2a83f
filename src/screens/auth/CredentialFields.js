import { useState } from 'react';
import { FormField } from 'components/FormField';
import { IconButton } from 'components/IconButton';
import { MIN_PASSWORD_LENGTH, validateEmail, validatePassword } from 'domain/credentials';

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label="Email"
      rules={{ validate: validateEmail }}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      enterKeyHint="next"
      submitBehavior="submit"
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
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      rules={{ validate: validatePassword }}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textSecondary"
          backgroundColor="transparent"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
