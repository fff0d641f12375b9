import type { PlaybackSource } from '@media-control/services/model/playback';
import { getServiceDefinition } from '@media-control/services/registry';
import { invariant } from 'es-toolkit/util/invariant';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { formatId } from '@dev/fake-services/jellyfin/ids';
import { createSeriesItem, createVideoItem, type Item } from '@dev/fake-services/jellyfin/items';
import { getTitleBySlug, type Username } from '@dev/fake-services/state/stack-state';
import { hasFile } from '@dev/fake-services/state/title';
import { createFakeEmby } from '@test/fakes/fake-emby';
import { createFakePlex } from '@test/fakes/plex/fake-plex';
import { createFakePlexTv, getUserUuid } from '@test/fakes/plex/fake-plex-tv';
import { getRatingKey } from '@test/fakes/plex/metadata-resources';

import { connectFakeServer, type ConnectionOptions } from './connect-fake-server';

export const MEDIA_SERVER_TYPES = ['jellyfin', 'emby', 'plex'] as const;

export type MediaServerType = (typeof MEDIA_SERVER_TYPES)[number];

/** A film that only Theo has watched. */
export const FILM_SLUG = 'fathom-song';

/** Connects to a fake of `type` over the fake stack's library, with Alex as the default viewer. */
export function connectMediaServer(type: MediaServerType, options: ConnectionOptions = {}, stack = createFakeStack()) {
  const { state } = stack;
  const plexTv = createFakePlexTv(state);
  const createService = { jellyfin: () => stack.services.jellyfin, emby: createFakeEmby, plex: createFakePlex }[type];
  const connection = connectFakeServer(getServiceDefinition(type), createService(state), {
    publicServers: { 'https://plex.tv': plexTv },
    ...options,
  });
  const { mediaServer } = connection.adapter;
  invariant(mediaServer, `The ${type} adapter has no mediaServer capability`);

  const getItemId = (item: Item) => (type === 'plex' ? getRatingKey(item) : item.id);

  function getVideo(slug: string, index = 0) {
    const video = getTitleBySlug(state, slug).videos.filter(hasFile).at(index);
    invariant(video, `Title ${slug} has no file at index ${index}`);
    return video;
  }

  return {
    ...connection,
    mediaServer,
    state,
    plexTv,
    getVideo,
    getVideoId: (slug: string, index?: number) => getItemId(createVideoItem(getVideo(slug, index))),
    getSeriesId: (slug: string) => getItemId(createSeriesItem(getTitleBySlug(state, slug))),
    getViewerId: (name: Username) =>
      type === 'plex' ? getUserUuid(state.users[name]) : formatId('user', state.users[name].id),
  };
}

export function parseStreamPath({ stream }: PlaybackSource) {
  invariant(stream.kind === 'service', `Expected a service stream; got ${stream.kind}`);
  const { pathname, searchParams } = new URL(stream.path, 'http://service.test');
  return { pathname, query: Object.fromEntries(searchParams) };
}
