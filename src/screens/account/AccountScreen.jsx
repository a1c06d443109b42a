import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DetailScreen } from '../../components/DetailScreen';
import { ScrollContent } from '../../components/ScrollContent';
import { spacing } from '../../theme/tokens';
import { AccountContent } from './AccountContent';

export function AccountScreen({ navigation, route }) {
  const { email, code } = route.params ?? {};
  return (
    <DetailScreen title="Account">
      <ScrollContent>
        <AccountContent
          link={email && code ? { email, code } : null}
          onLinkHandled={() =>
            navigation.setParams({ email: null, code: null })
          }
          footer={
            <Button
              isSmall
              variant="text"
              icon={ShieldCheck}
              label="What leaves your device"
              style={styles.privacyLink}
              onPress={() => navigation.navigate('Privacy')}
            />
          }
        />
      </ScrollContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  privacyLink: { marginTop: 'auto', paddingTop: spacing.sm },
});
