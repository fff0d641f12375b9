import { defineMessages } from '../define-messages';

export const photoMessages = defineMessages({
  'servicePicker.category.photoLibrary': { en: 'Photos', fr: 'Photos', es: 'Fotos', de: 'Fotos' },
  'service.immich.description': {
    en: 'Your photos and albums',
    fr: 'Vos photos et vos albums',
    es: 'Tus fotos y álbumes',
    de: 'Deine Fotos und Alben',
  },
  'service.immich.help': {
    en: 'Create one in Immich under Account Settings › API Keys. Allow asset.read, asset.view, asset.statistics, album.read and server.storage.',
    fr: 'Créez-en une dans Immich, sous Paramètres du compte › Clés API. Autorisez asset.read, asset.view, asset.statistics, album.read et server.storage.',
    es: 'Crea una en Immich, en Ajustes de la cuenta › Claves API. Permite asset.read, asset.view, asset.statistics, album.read y server.storage.',
    de: 'Erstelle einen in Immich unter Kontoeinstellungen › API-Schlüssel. Erlaube asset.read, asset.view, asset.statistics, album.read und server.storage.',
  },
  'photos.title': { en: 'Photos', fr: 'Photos', es: 'Fotos', de: 'Fotos' },
  'photos.noService': {
    en: 'Add Immich to browse your photos and albums.',
    fr: 'Ajoutez Immich pour parcourir vos photos et vos albums.',
    es: 'Añade Immich para explorar tus fotos y álbumes.',
    de: 'Füge Immich hinzu, um deine Fotos und Alben anzusehen.',
  },
  'photos.view': { en: 'View', fr: 'Affichage', es: 'Vista', de: 'Ansicht' },
  'photos.view.timeline': { en: 'Timeline', fr: 'Chronologie', es: 'Cronología', de: 'Zeitleiste' },
  'photos.view.albums': { en: 'Albums', fr: 'Albums', es: 'Álbumes', de: 'Alben' },
  'photos.photo': { en: 'Photo', fr: 'Photo', es: 'Foto', de: 'Foto' },
  'photos.videoStill': {
    en: 'Still from a video',
    fr: 'Image d’une vidéo',
    es: 'Fotograma de un vídeo',
    de: 'Standbild eines Videos',
  },
  'photos.counts': {
    en: '{photoCount, plural, one {# photo} other {# photos}}{videoCount, plural, =0 {} one { · # video} other { · # videos}}',
    fr: '{photoCount, plural, one {# photo} other {# photos}}{videoCount, plural, =0 {} one { · # vidéo} other { · # vidéos}}',
    es: '{photoCount, plural, one {# foto} other {# fotos}}{videoCount, plural, =0 {} one { · # vídeo} other { · # vídeos}}',
    de: '{photoCount, plural, one {# Foto} other {# Fotos}}{videoCount, plural, =0 {} one { · # Video} other { · # Videos}}',
  },
  'photos.diskUsage': {
    en: '{used} of {total} used on the server',
    fr: '{used} utilisés sur les {total} du serveur',
    es: '{used} de {total} en uso en el servidor',
    de: '{used} von {total} auf dem Server belegt',
  },
  'photos.itemCount': {
    en: '{count, plural, one {# item} other {# items}}',
    fr: '{count, plural, one {# élément} other {# éléments}}',
    es: '{count, plural, one {# elemento} other {# elementos}}',
    de: '{count, plural, one {# Element} other {# Elemente}}',
  },
  'photos.empty.title': {
    en: 'No photos yet',
    fr: 'Aucune photo pour l’instant',
    es: 'Aún no hay fotos',
    de: 'Noch keine Fotos',
  },
  'photos.empty.message': {
    en: 'Photos that you add in {service} appear here.',
    fr: 'Les photos que vous ajoutez dans {service} apparaissent ici.',
    es: 'Las fotos que añadas en {service} aparecerán aquí.',
    de: 'Fotos, die du in {service} hinzufügst, erscheinen hier.',
  },
  'photos.noAlbums.title': {
    en: 'No albums yet',
    fr: 'Aucun album pour l’instant',
    es: 'Aún no hay álbumes',
    de: 'Noch keine Alben',
  },
  'photos.noAlbums.message': {
    en: 'Albums that you create in {service} appear here.',
    fr: 'Les albums que vous créez dans {service} apparaissent ici.',
    es: 'Los álbumes que crees en {service} aparecerán aquí.',
    de: 'Alben, die du in {service} erstellst, erscheinen hier.',
  },
});
