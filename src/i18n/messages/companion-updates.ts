import { defineMessages } from '../define-messages';

export const companionUpdateMessages = defineMessages({
  'companion.updates.title': { en: 'Updates', fr: 'Mises à jour', es: 'Actualizaciones', de: 'Updates' },
  'companion.updates.total': {
    en: 'of {totalCount, number} {updateCount, plural, one {has} other {have}} a newer image',
    fr: 'sur {totalCount, number} {updateCount, plural, one {a} other {ont}} une image plus récente',
    es: 'de {totalCount, number} {updateCount, plural, one {tiene} other {tienen}} una imagen más reciente',
    de: 'von {totalCount, number} {updateCount, plural, one {hat} other {haben}} ein neueres Image',
  },
  'companion.updates.safety': {
    en: 'An update keeps settings and data. If the new version doesn’t start, the old one is restored.',
    fr: 'Une mise à jour conserve réglages et données. Si la nouvelle version ne démarre pas, l’ancienne est rétablie.',
    es: 'Una actualización conserva ajustes y datos. Si la nueva versión no se inicia, se restaura la anterior.',
    de: 'Ein Update behält Einstellungen und Daten. Startet die neue Version nicht, kommt die alte zurück.',
  },
  'companion.updates.available': { en: 'Available', fr: 'Disponibles', es: 'Disponibles', de: 'Verfügbar' },
  'companion.updates.history': { en: 'Recent', fr: 'Récentes', es: 'Recientes', de: 'Zuletzt' },
  'companion.updates.running': {
    en: 'Updating {name}',
    fr: 'Mise à jour de {name}',
    es: 'Actualizando {name}',
    de: '{name} wird aktualisiert',
  },
  'companion.updates.status.pulling': {
    en: 'Downloading the image',
    fr: 'Téléchargement de l’image',
    es: 'Descargando la imagen',
    de: 'Image wird geladen',
  },
  'companion.updates.status.recreating': {
    en: 'Replacing the container',
    fr: 'Remplacement du conteneur',
    es: 'Sustituyendo el contenedor',
    de: 'Container wird ersetzt',
  },
  'companion.updates.status.verifying': {
    en: 'Checking that it runs',
    fr: 'Vérification du démarrage',
    es: 'Comprobando que funciona',
    de: 'Start wird geprüft',
  },
  'companion.updates.status.succeeded': { en: 'Updated', fr: 'Mis à jour', es: 'Actualizado', de: 'Aktualisiert' },
  'companion.updates.status.failed': {
    en: 'Failed, nothing changed',
    fr: 'Échec, rien n’a changé',
    es: 'Falló, sin cambios',
    de: 'Fehlgeschlagen, nichts geändert',
  },
  'companion.updates.status.rolledBack': {
    en: 'Failed, old version restored',
    fr: 'Échec, ancienne version rétablie',
    es: 'Falló, versión anterior restaurada',
    de: 'Fehlgeschlagen, alte Version zurück',
  },
  'companion.updates.status.rollbackFailed': {
    en: 'Failed, check it on the server',
    fr: 'Échec, à vérifier sur le serveur',
    es: 'Falló, revísalo en el servidor',
    de: 'Fehlgeschlagen, prüfe ihn auf dem Server',
  },
  'companion.updates.empty.title': {
    en: 'No updates found',
    fr: 'Aucune mise à jour trouvée',
    es: 'No hay actualizaciones',
    de: 'Keine Updates gefunden',
  },
  'companion.updates.empty.message': {
    en: 'The companion keeps checking for newer images, and lists them here.',
    fr: 'Le compagnon continue de chercher des images plus récentes et les affiche ici.',
    es: 'El complemento sigue buscando imágenes más recientes y las muestra aquí.',
    de: 'Der Companion sucht weiter nach neueren Images und zeigt sie hier.',
  },
});
