import { z } from '@media-control/tree-shaken/zod';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDebouncedValue } from '@/ui/use-debounced-value';

const DEBOUNCE_DELAY_MS = 300;

interface SearchInput {
  text: string;
  setText: (text: string) => void;
  /** The trimmed `text`, once typing has paused. */
  query: string;
}

/** The state of the search field. Another screen fills it through the `query` route parameter. */
export function useSearchInput(): SearchInput {
  const navigation = useNavigation<{ setParams: (parameters: { query: undefined }) => void }>();
  const routeQuery = z.string().safeParse(useLocalSearchParams().query).data;
  const [text, setText] = useState(routeQuery ?? '');
  const debouncedText = useDebouncedValue(text, text === '' ? 0 : DEBOUNCE_DELAY_MS);

  if (routeQuery !== undefined && routeQuery !== text) {
    setText(routeQuery);
  }
  // Removing the parameter hands the field back to the user, and lets the same link apply a second time.
  useEffect(() => {
    if (routeQuery !== undefined) {
      navigation.setParams({ query: undefined });
    }
  }, [navigation, routeQuery]);

  return { text, setText, query: debouncedText.trim() };
}
