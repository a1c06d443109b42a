import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { CodeStep } from './CodeStep';

export function ConfirmEmailStep({ email, linkCode, onDone, onCancel }) {
  const { account } = useServices();
  const { showToast } = useOverlays();

  async function confirmEmail(code) {
    await account.confirmEmail(code);
    showToast({ message: 'Email confirmed' });
    onDone();
  }

  return (
    <CodeStep
      email={email}
      linkCode={linkCode}
      submitLabel="Confirm email"
      onSubmit={confirmEmail}
      onCancel={onCancel}
    />
  );
}
