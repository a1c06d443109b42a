import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { DELETION_KEYWORD } from '../../sync/accountFields';
import { createStylesHook } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { FormActions } from './FormParts';
import { useForm } from './useForm';

export function DeleteAccountDialog({ onClose }) {
  const styles = useStyles();
  const { account } = useServices();
  const { showToast } = useOverlays();
  const form = useForm({ keyword: '' });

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
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Card
            role="alertdialog"
            aria-label="Delete your account?"
            style={styles.card}
          >
            <Text role="heading" variant="section">
              Delete your account?
            </Text>
            <Text variant="paragraph" color="textSecondary">
              Your account and everything synced to it are erased right away,
              for good. The library on this device stays.
            </Text>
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
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderRadius: radii.sheet,
  },
}));
