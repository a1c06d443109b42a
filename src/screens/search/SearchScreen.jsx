import { useEffect, useRef, useState } from 'react';
import { SearchField } from '../../components/SearchField';
import { TAB_CONTENT_TOP_PADDING, TabScreen } from '../../components/TabScreen';
import { useLayout } from '../../hooks/useLayout';
import { useOpenFeed } from '../../hooks/useOpenFeed';
import { looksLikeUrl } from '../../utils/urls';
import { SearchResults } from './SearchResults';

const MAX_TEXT_LENGTH = 2000;

export function SearchScreen({ navigation, route }) {
  const { gutter } = useLayout();
  const openFeed = useOpenFeed();
  const [text, setText] = useState('');
  const searchText = text.trim();
  const fieldRef = useRef(null);
  const shouldFocusField = route.params?.shouldFocusField;

  useEffect(() => {
    if (shouldFocusField) {
      fieldRef.current.focus();
      navigation.setParams({ shouldFocusField: false });
    }
  }, [navigation, shouldFocusField]);

  function openTypedFeed() {
    if (looksLikeUrl(searchText)) {
      openFeed({ feedUrl: searchText });
    }
  }

  return (
    <TabScreen title="Search">
      <SearchField
        ref={fieldRef}
        label="Podcast name or feed URL"
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={setText}
        onSubmitEditing={openTypedFeed}
        style={{ marginTop: TAB_CONTENT_TOP_PADDING, marginHorizontal: gutter }}
      />
      <SearchResults searchText={searchText} onOpenFeed={openFeed} />
    </TabScreen>
  );
}
