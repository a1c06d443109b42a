import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { DialogCard } from '../../overlays/DialogCard';
import { DELETION_KEYWORD } from '../../sync/accountFields';
import { createStylesHook } from '../../theme/ThemeContext';
import { CarDisplayFrame } from '../automotive/CarDisplayFrame';
import { FormActions } from './FormParts';
import { useForm } from './useForm';

function PhoneFrame({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function DeleteAccountDialog({ onClose }) {
  const styles = useStyles();
  const { account, config } = useServices();
  const { showToast } = useOverlays();
  const form = useForm({ keyword: '' });
  // A Modal is its own window, so the screen's frame does not apply to it.
  const Frame = config.isAutomotive ? CarDisplayFrame : PhoneFrame;

  async function deleteAccount() {
    await account.deleteAccount();
    showToast({ message: 'Account deleted' });
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Frame>
          <View style={styles.center}>
            <DialogCard
              title="Delete your account?"
              message="Your account and everything synced to it are erased right away, for good. The library on this device stays."
            >
              <TextField
                autoFocus
                label={`Type ${DELETION_KEYWORD} to confirm`}
                autoCapitalize="characters"
                autoComplete="off"
                {...form.getFieldProps('keyword')}
              />
              <FormActions form={form}>
                <Button
                  variant="danger"
                  label="Delete account"
                  disabled={form.values.keyword.trim() !== DELETION_KEYWORD}
                  isLoading={form.isSubmitting}
                  onPress={() => form.submit({}, deleteAccount)}
                />
                <Button
                  variant="text"
                  label="Cancel"
                  disabled={form.isSubmitting}
                  onPress={onClose}
                />
              </FormActions>
            </DialogCard>
          </View>
        </Frame>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
