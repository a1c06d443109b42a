import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { LinkRow, SettingGroup } from '../../components/SettingRows';
import { useOverlays } from '../../hooks/useOverlays';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { FormStep } from './FormParts';
import { SyncStatusCard } from './SyncStatusCard';

export function AccountOverview({ onConfirmEmail, onSetPassword }) {
  const { account } = useServices();
  const { confirm } = useOverlays();
  const runAction = useRunAction();
  const { email, isEmailConfirmed } = useSelector(state => state.account);
  const hasPendingChanges = useSelector(state => state.sync.pendingCount > 0);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  useEffect(() => {
    if (!isEmailConfirmed) {
      // On failure the notice stays, and the status card shows the cause.
      account.refreshAccount().catch(() => {});
    }
  }, [account, isEmailConfirmed]);

  async function signOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: hasPendingChanges
        ? "Some changes haven't synced yet. They stay on this device with your library, and sync when you sign in again."
        : 'Your library stays on this device, and stops syncing.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await account.signOut();
    }
  }

  return (
    <FormStep title="Account" message={email}>
      {!isEmailConfirmed && (
        <Notice
          icon={Mail}
          title="Confirm your email"
          message="Then you can get back in if you forget your password."
          actionLabel="Enter code"
          onAction={onConfirmEmail}
        />
      )}
      <SyncStatusCard />
      <SettingGroup>
        <LinkRow label="Set a new password" onPress={onSetPassword} />
        <LinkRow label="Sign out" onPress={() => runAction(signOut)} />
        <LinkRow
          label="Delete account"
          color="danger"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </SettingGroup>
      {isDeleteDialogOpen && (
        <DeleteAccountDialog onClose={() => setIsDeleteDialogOpen(false)} />
      )}
    </FormStep>
  );
}
