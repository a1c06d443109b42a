import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme/tokens';
import { ArtworkBackdrop } from './ArtworkBackdrop';
import { IconButton } from './IconButton';

/** The frame of a pushed screen: a back button, `actions`, and room for the keyboard. */
export function DetailScreen({ actions, backdropSource, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { gutter } = useLayout();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {backdropSource && (
        <ArtworkBackdrop
          source={backdropSource}
          intensity={0.24}
          style={styles.backdrop}
        />
      )}
      <View
        style={[
          styles.bar,
          { marginTop: top, marginHorizontal: gutter - spacing.sm },
        ]}
      >
        <IconButton
          icon={ChevronLeft}
          iconSize={24}
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.fill} />
        {actions}
      </View>
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { height: 300 },
  bar: { height: 48, flexDirection: 'row', alignItems: 'center' },
});
