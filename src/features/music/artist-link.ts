import type { Href } from 'expo-router';

export function getArtistHref({ serviceId, artistId }: { serviceId: string; artistId: string }): Href {
  return { pathname: '/music/artist', params: { serviceId, artistId } };
}
