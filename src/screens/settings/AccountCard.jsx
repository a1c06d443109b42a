import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RowPressable } from '../../components/RowPressable';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

const DESCRIPTIONS = {
  signedOut: 'Optional. Sync across devices.',
  expired: 'Signed out. Sign in again to sync.',
};

export function AccountCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const account = useSelector(state => state.account);
  const description = DESCRIPTIONS[account.status] ?? account.email;
  return (
    <RowPressable
      aria-label={`Account, ${description}`}
      onPress={() => navigation.navigate('Account')}
    >
      <Card style={styles.card}>
        <View style={styles.badge}>
          <Icon icon={RefreshCw} size={18} color="onAccent" />
        </View>
        <View style={styles.text}>
          <Text variant="cardTitle">Account</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {description}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Card>
    </RowPressable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badge: {
    padding: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
}));
