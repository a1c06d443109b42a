import Users from 'lucide-react-native/icons/users';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { FormActions, FormStep } from './FormParts';
import { useForm } from './useForm';

export function SwitchAccountStep({ email }) {
  const { account } = useServices();
  const form = useForm();
  return (
    <FormStep
      icon={Users}
      title="Add this library?"
      message={`This device last synced with a different account. Signing in adds its podcasts and listening positions to ${email}.`}
    >
      <FormActions form={form}>
        <Button
          label="Add library and sign in"
          isLoading={form.isSubmitting}
          onPress={() => form.submit({}, account.confirmSignIn)}
        />
        <Button
          variant="secondary"
          label="Don't sign in"
          disabled={form.isSubmitting}
          onPress={account.cancelSignIn}
        />
      </FormActions>
    </FormStep>
  );
}
