import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { MIN_PASSWORD_LENGTH } from '../../sync/accountFields';
import { spacing } from '../../theme/tokens';

/** One step of an account flow: a heading above its fields and actions. */
export function FormStep({ icon, title, message, children }) {
  return (
    <View style={styles.step}>
      {icon && <IconBadge icon={icon} />}
      <View style={styles.heading}>
        <Text role="heading" variant="pageTitle">
          {title}
        </Text>
        <Text variant="paragraph" color="textSecondary">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** The form's buttons, below any error that concerns no single field. */
export function FormActions({ form, children }) {
  return (
    <View style={styles.actions}>
      {form.errorMessage && <Notice isError title={form.errorMessage} />}
      {children}
    </View>
  );
}

export function PasswordField({ isNew = false, label = 'Password', ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={label}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md },
  heading: { gap: 6 },
  actions: { gap: spacing.xs, marginTop: spacing.xxs },
});
