import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '../../components/Button';
import { useOverlays } from '../../hooks/useOverlays';
import { accountFields } from '../../sync/accountFields';
import { FormActions, FormStep, PasswordField } from './FormParts';
import { useForm } from './useForm';

/** `onSubmit` receives `{password}` or `{resetAccount: true}`. */
export function UnconfirmedAccountStep({ email, onSubmit, onCancel }) {
  const { confirm } = useOverlays();
  const form = useForm({ password: '' });

  const submit = () =>
    form.submit({ password: accountFields.password }, onSubmit);

  async function startOver() {
    const isConfirmed = await confirm({
      title: 'Start over?',
      message:
        'The existing account and everything synced to it will be deleted. The library on this device stays.',
      confirmLabel: 'Delete and start over',
      isDestructive: true,
    });
    if (isConfirmed) {
      await form.submit({}, () => onSubmit({ resetAccount: true }), 'reset');
    }
  }

  return (
    <FormStep
      icon={KeyRound}
      title="One more step"
      message={`${email} has an account that was never confirmed. Enter its password to keep it. If you didn't create it or don't know the password, start over.`}
    >
      <PasswordField
        onSubmitEditing={submit}
        {...form.getFieldProps('password')}
      />
      <FormActions form={form}>
        <Button
          label="Keep this account"
          isLoading={form.isSubmitting}
          onPress={submit}
        />
        <Button
          variant="secondary"
          label="Start over"
          isLoading={form.runningAction === 'reset'}
          onPress={startOver}
        />
        <Button variant="text" label="Cancel" onPress={onCancel} />
      </FormActions>
    </FormStep>
  );
}
