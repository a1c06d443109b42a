import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { accountFields } from '../../sync/accountFields';
import { CodeStep } from './CodeStep';
import { FormActions, FormStep, PasswordField } from './FormParts';
import { useForm } from './useForm';

/** Asks for an emailed code too, if the sign-in is not recent. */
export function NewPasswordStep({ email, onClose }) {
  const { account } = useServices();
  const { showToast } = useOverlays();
  const form = useForm({ password: '' });
  const [isCodeRequired, setIsCodeRequired] = useState(false);

  async function savePassword() {
    await account.setPassword(form.values.password);
    showToast({ message: 'Password saved' });
    onClose();
  }

  async function saveOrRequestCode() {
    try {
      await savePassword();
    } catch (error) {
      if (error.code !== 'recent_sign_in_required') {
        throw error;
      }
      await account.requestCode(email);
      setIsCodeRequired(true);
    }
  }

  async function saveWithCode(code) {
    await account.confirmEmail(code);
    await savePassword();
  }

  const submit = () =>
    form.submit({ password: accountFields.newPassword }, saveOrRequestCode);

  if (isCodeRequired) {
    return (
      <CodeStep
        email={email}
        submitLabel="Save password"
        onSubmit={saveWithCode}
        onCancel={onClose}
      />
    );
  }
  return (
    <FormStep
      icon={KeyRound}
      title="New password"
      message="Saving signs out your other devices. We may email you a code first, to check that it's you."
    >
      <PasswordField
        autoFocus
        isNew
        label="New password"
        onSubmitEditing={submit}
        {...form.getFieldProps('password')}
      />
      <FormActions form={form}>
        <Button
          label="Save password"
          isLoading={form.isSubmitting}
          onPress={submit}
        />
        <Button variant="text" label="Cancel" onPress={onClose} />
      </FormActions>
    </FormStep>
  );
}
