import { DetailScreen } from '../../components/DetailScreen';
import { Text } from '../../components/Text';
import { LibraryEpisodeList } from './LibraryEpisodeList';

export function HistoryScreen() {
  return (
    <DetailScreen title="History">
      <LibraryEpisodeList
        listName="history"
        header={
          <Text role="heading" variant="pageTitle">
            History
          </Text>
        }
      />
    </DetailScreen>
  );
}
