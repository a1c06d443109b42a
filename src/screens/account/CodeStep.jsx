import MailOpen from 'lucide-react-native/icons/mail-open';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { accountFields, CODE_LENGTH } from '../../sync/accountFields';
import { FormActions, FormStep } from './FormParts';
import { useForm } from './useForm';

/**
 * Asks for the emailed code. `linkCode` fills it in from an opened link, but
 * the listener still submits it, because anyone can send such a link.
 */
export function CodeStep({ email, linkCode, submitLabel, onSubmit, onCancel }) {
  const { account } = useServices();
  const { showToast } = useOverlays();
  const form = useForm({ code: linkCode ?? '' });

  const submit = () =>
    form.submit({ code: accountFields.code }, ({ code }) => onSubmit(code));

  async function resendCode() {
    await account.requestCode(email);
    showToast({ message: 'New code sent' });
  }

  return (
    <FormStep
      icon={MailOpen}
      title={linkCode ? 'Is this you?' : 'Check your email'}
      message={
        linkCode
          ? `This link is for ${email}. Continue only if that's your address.`
          : `We sent a link and a ${CODE_LENGTH}-digit code to ${email}. Open the link on this device, or type the code.`
      }
    >
      <TextField
        autoFocus={!linkCode}
        label="Code"
        hint="A code works once, for 15 minutes."
        autoComplete="one-time-code"
        inputMode="numeric"
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...form.getFieldProps('code')}
      />
      <FormActions form={form}>
        <Button
          label={submitLabel}
          isLoading={form.isSubmitting}
          onPress={submit}
        />
        <Button
          variant="secondary"
          label="Send a new code"
          isLoading={form.runningAction === 'resend'}
          onPress={() => form.submit({}, resendCode, 'resend')}
        />
        <Button variant="text" label="Cancel" onPress={onCancel} />
      </FormActions>
    </FormStep>
  );
}
