import Mail from 'lucide-react-native/icons/mail';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useServices } from '../../hooks/useServices';
import { accountFields } from '../../sync/accountFields';
import { spacing } from '../../theme/tokens';
import { FormActions, FormStep, PasswordField } from './FormParts';
import { useForm } from './useForm';

const MODES = {
  signIn: {
    title: 'Sign in',
    message:
      'Pause on one device and continue on another. Everything else works without an account.',
    switchPrompt: 'New to Milepost?',
  },
  signUp: {
    title: 'Create account',
    message:
      'A free account keeps your podcasts and listening positions the same on every device.',
    switchPrompt: 'Already have an account?',
  },
};

export function CredentialsStep({ initialEmail, onCodeSent }) {
  const { account } = useServices();
  const isExpired = useSelector(state => state.account.status === 'expired');
  const [isSignUp, setIsSignUp] = useState(false);
  const form = useForm({ email: initialEmail, password: '' });
  const passwordRef = useRef(null);
  const [mode, otherMode] = isSignUp
    ? [MODES.signUp, MODES.signIn]
    : [MODES.signIn, MODES.signUp];
  const { email, password, newPassword } = accountFields;

  const submit = () =>
    isSignUp
      ? form.submit({ email, password: newPassword }, account.signUp)
      : form.submit({ email, password }, account.signIn);

  const requestCode = purpose =>
    form.submit(
      { email },
      async values => {
        await account.requestCode(values.email);
        onCodeSent({ email: values.email, purpose });
      },
      purpose,
    );

  function switchMode() {
    form.clearErrors();
    setIsSignUp(!isSignUp);
  }

  return (
    <FormStep title={mode.title} message={mode.message}>
      {isExpired && (
        <Notice
          title="You were signed out"
          message="Your library is still on this device. Sign in again to keep it in sync."
        />
      )}
      <TextField
        label="Email"
        placeholder="name@example.com"
        autoComplete="email"
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
        {...form.getFieldProps('email')}
      />
      <PasswordField
        ref={passwordRef}
        isNew={isSignUp}
        onSubmitEditing={submit}
        {...form.getFieldProps('password')}
      />
      <FormActions form={form}>
        <Button
          label={mode.title}
          isLoading={form.isSubmitting}
          onPress={submit}
        />
        <Button
          variant="secondary"
          icon={Mail}
          label="Email me a one-time link"
          isLoading={form.runningAction === 'signIn'}
          onPress={() => requestCode('signIn')}
        />
        <View>
          {!isSignUp && (
            <Button
              variant="text"
              label="Forgot password?"
              isLoading={form.runningAction === 'resetPassword'}
              onPress={() => requestCode('resetPassword')}
            />
          )}
          <View style={styles.modeSwitch}>
            <Text variant="paragraph" color="textSecondary">
              {mode.switchPrompt}
            </Text>
            <Button
              variant="text"
              label={otherMode.title}
              onPress={switchMode}
            />
          </View>
        </View>
      </FormActions>
    </FormStep>
  );
}

const styles = StyleSheet.create({
  modeSwitch: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
});
