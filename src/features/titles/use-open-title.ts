import type { Title } from '@media-control/services/model/title';
import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { getTitleHref, type TitleLink } from './title-link';

function getPreviewKey(link: TitleLink): unknown[] {
  return ['titlePreview', getTitleHref(link)];
}

/** Returns a function that opens Title Detail, which paints from `title` while the services answer. */
export function useOpenTitle(): (title: Title) => void {
  const queryClient = useQueryClient();
  const router = useRouter();

  return (title) => {
    queryClient.setQueryData(getPreviewKey(title), title);
    router.push(getTitleHref(title));
  };
}

/** What the previous screen knew about the title, if it opened the title with `useOpenTitle`. */
export function useTitlePreview(link: TitleLink): Title | undefined {
  const queryClient = useQueryClient();
  const [preview] = useState(() => queryClient.getQueryData<Title>(getPreviewKey(link)));
  return preview;
}
