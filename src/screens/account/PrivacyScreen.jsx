import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rss from 'lucide-react-native/icons/rss';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { DetailScreen } from '../../components/DetailScreen';
import { IconBadge } from '../../components/IconBadge';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingGroup } from '../../components/SettingRows';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

const STATEMENTS_BY_SECTION = {
  'With or without an account': [
    {
      icon: Search,
      title: 'Search words',
      text: "Sent to Milepost's server with no account, cookie or identifier, and not logged. The server sees your IP address. A feed address that you paste into Search isn't sent to it.",
    },
    {
      icon: Rss,
      title: 'Requests to publishers',
      text: 'Feeds, audio, artwork, chapters and transcripts come straight from their hosts, which see your IP address and what you request.',
    },
  ],
  'Only with an account': [
    {
      icon: KeyRound,
      title: 'Email and password',
      text: 'Sent to sign you in, and stored only as hashes. Your address goes to a mail provider when we send you a code.',
    },
    {
      icon: RefreshCw,
      title: 'Podcasts and positions',
      text: 'The feed address of each podcast you follow or used to follow, your position and played mark in each episode, and when each last changed.',
    },
    {
      icon: Lock,
      title: 'Who can read them',
      text: 'They are encrypted on the way. A copy of the database shows no email address, podcast or episode. Whoever runs the server holds its keys, and could read which podcasts you follow and play.',
    },
    {
      icon: Trash,
      title: 'Deleting them',
      text: "Deleting your account erases all of it from the server's database right away.",
    },
  ],
  'Never sent to Milepost': [
    {
      icon: Smartphone,
      title: 'Everything else',
      text: 'Your queue, downloads, settings, and the usernames and passwords of private feeds. What you export or share goes only where you send it.',
    },
  ],
};

function Statement({ icon, title, text }) {
  return (
    <View accessible style={styles.statement}>
      <IconBadge icon={icon} size={36} />
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text color="textSecondary">{text}</Text>
      </View>
    </View>
  );
}

export function PrivacyScreen() {
  return (
    <DetailScreen title="Privacy">
      <ScrollContent title="Privacy">
        <Text variant="paragraph" color="textSecondary">
          Milepost has no ads, analytics or trackers. This is everything that
          leaves your device.
        </Text>
        {Object.entries(STATEMENTS_BY_SECTION).map(([section, statements]) => (
          <SettingGroup key={section} title={section}>
            {statements.map(statement => (
              <Statement key={statement.title} {...statement} />
            ))}
          </SettingGroup>
        ))}
      </ScrollContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
});
