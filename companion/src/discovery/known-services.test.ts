import { findKnownService } from './known-services';

test.each([
  ['ghcr.io/advplyr/audiobookshelf:latest', 'audiobookshelf'],
  ['gotson/komga', 'komga'],
  ['jvmilazz0/kavita', 'kavita'],
  ['lscr.io/linuxserver/calibre', 'calibre'],
  ['lscr.io/linuxserver/calibre-web', undefined],
  ['ghcr.io/immich-app/immich-server:release', 'immich'],
  ['ghcr.io/immich-app/immich-machine-learning:release', undefined],
])('maps the image %s to the type %s', (imageReference, expectedType) => {
  expect(findKnownService(imageReference)?.type).toBe(expectedType);
});
