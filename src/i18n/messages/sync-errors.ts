import { defineMessages } from '../define-messages';

export const syncErrorMessages = defineMessages({
  'syncError.wrongPassphrase.title': {
    en: 'The passphrase doesn’t fit',
    fr: 'Phrase secrète incorrecte',
    es: 'La frase no es la correcta',
    de: 'Falsche Passphrase',
  },
  'syncError.wrongPassphrase.message': {
    en: '{source, select, file {This passphrase doesn’t open the backup. Check capitals and spaces.} other {The data on the server is encrypted with another one. Enter the passphrase that your other devices use.}}',
    fr: '{source, select, file {Cette phrase secrète n’ouvre pas la sauvegarde. Vérifiez les majuscules et les espaces.} other {Les données du serveur sont chiffrées avec une autre. Saisissez celle de vos autres appareils.}}',
    es: '{source, select, file {Esta frase no abre la copia. Revisa las mayúsculas y los espacios.} other {Los datos del servidor están cifrados con otra. Escribe la que usan tus otros dispositivos.}}',
    de: '{source, select, file {Diese Passphrase öffnet das Backup nicht. Prüfe Großschreibung und Leerzeichen.} other {Die Daten auf dem Server sind mit einer anderen verschlüsselt. Gib die Passphrase deiner anderen Geräte ein.}}',
  },
  'syncError.foreignFile.title': {
    en: '{source, select, file {This isn’t a backup} other {The server sent something else}}',
    fr: '{source, select, file {Ce n’est pas une sauvegarde} other {Le serveur a envoyé autre chose}}',
    es: '{source, select, file {Esto no es una copia de seguridad} other {El servidor ha enviado otra cosa}}',
    de: '{source, select, file {Das ist kein Backup} other {Der Server hat etwas anderes gesendet}}',
  },
  'syncError.foreignFile.message': {
    en: '{source, select, file {Look for a file whose name starts with “media-control-backup”.} other {It isn’t sync data, so nothing was changed. Check the address.}}',
    fr: '{source, select, file {Cherchez un fichier dont le nom commence par « media-control-backup ».} other {Ce ne sont pas des données de synchro : rien n’a été modifié. Vérifiez l’adresse.}}',
    es: '{source, select, file {Busca un archivo cuyo nombre empiece por «media-control-backup».} other {No son datos de sincronización, así que no se ha cambiado nada. Comprueba la dirección.}}',
    de: '{source, select, file {Suche nach einer Datei, deren Name mit „media-control-backup“ beginnt.} other {Das sind keine Sync-Daten, daher wurde nichts geändert. Prüfe die Adresse.}}',
  },
  'syncError.damaged.title': {
    en: '{source, select, file {This backup is damaged} other {The data on the server is damaged}}',
    fr: '{source, select, file {Cette sauvegarde est endommagée} other {Les données du serveur sont endommagées}}',
    es: '{source, select, file {Esta copia está dañada} other {Los datos del servidor están dañados}}',
    de: '{source, select, file {Dieses Backup ist beschädigt} other {Die Daten auf dem Server sind beschädigt}}',
  },
  'syncError.damaged.message': {
    en: '{source, select, file {It’s incomplete or has been altered, so nothing was changed. Try another copy.} other {Nothing on this device was changed. Set up sync again on a device that has your services to replace it.}}',
    fr: '{source, select, file {Elle est incomplète ou a été altérée : rien n’a été modifié. Essayez une autre copie.} other {Rien n’a changé sur cet appareil. Pour les remplacer, reconfigurez la synchro sur un appareil qui a vos services.}}',
    es: '{source, select, file {Está incompleta o se ha alterado, así que no se ha cambiado nada. Prueba con otra.} other {No ha cambiado nada en este dispositivo. Para sustituirlos, vuelve a configurar la sincronización en uno que tenga tus servicios.}}',
    de: '{source, select, file {Es ist unvollständig oder wurde verändert, daher bleibt alles, wie es ist. Versuche eine andere Kopie.} other {Auf diesem Gerät wurde nichts geändert. Richte Sync auf einem Gerät mit deinen Diensten neu ein, um sie zu ersetzen.}}',
  },
  'syncError.tooLarge.title': {
    en: '{source, select, file {This file is too large} other {There’s too much sync data}}',
    fr: '{source, select, file {Ce fichier est trop volumineux} other {Les données de synchro sont trop volumineuses}}',
    es: '{source, select, file {Este archivo es demasiado grande} other {Hay demasiados datos de sincronización}}',
    de: '{source, select, file {Diese Datei ist zu groß} other {Die Sync-Daten sind zu groß}}',
  },
  'syncError.tooLarge.message': {
    en: 'The limit is 20\u00A0MB, far more than a setup needs. Nothing was changed.',
    fr: 'La limite est de 20\u00A0Mo, bien plus qu’il n’en faut. Rien n’a été modifié.',
    es: 'El límite es de 20\u00A0MB, mucho más de lo necesario. No se ha cambiado nada.',
    de: 'Die Grenze liegt bei 20\u00A0MB, weit mehr als nötig. Es wurde nichts geändert.',
  },
  'syncError.newerFormat.title': {
    en: 'This needs a newer app',
    fr: 'Une version plus récente est nécessaire',
    es: 'Hace falta una versión más reciente',
    de: 'Dafür ist eine neuere App nötig',
  },
  'syncError.newerFormat.message': {
    en: 'The data comes from a later version, so nothing was changed. Update the app, then try again.',
    fr: 'Les données viennent d’une version ultérieure : rien n’a été modifié. Mettez l’app à jour, puis réessayez.',
    es: 'Los datos son de una versión posterior, así que no se ha cambiado nada. Actualiza la app y vuelve a intentarlo.',
    de: 'Die Daten stammen aus einer neueren Version, daher wurde nichts geändert. Aktualisiere die App und versuche es erneut.',
  },
  'syncError.writeConflict.title': {
    en: 'The changes weren’t uploaded',
    fr: 'Les modifications n’ont pas été envoyées',
    es: 'No se han subido los cambios',
    de: 'Die Änderungen wurden nicht hochgeladen',
  },
  'syncError.writeConflict.message': {
    en: 'Another device kept writing at the same time. Nothing is lost, so try again.',
    fr: 'Un autre appareil écrivait en même temps. Rien n’est perdu : réessayez.',
    es: 'Otro dispositivo estaba escribiendo a la vez. No se ha perdido nada: vuelve a intentarlo.',
    de: 'Ein anderes Gerät hat gleichzeitig geschrieben. Nichts ist verloren, versuche es erneut.',
  },
  'syncError.companionMissing.title': {
    en: 'The companion was removed',
    fr: 'Le compagnon a été supprimé',
    es: 'Se ha eliminado el complemento',
    de: 'Der Companion wurde entfernt',
  },
  'syncError.companionMissing.message': {
    en: 'Choose another server to carry on syncing.',
    fr: 'Choisissez un autre serveur pour continuer la synchro.',
    es: 'Elige otro servidor para seguir sincronizando.',
    de: 'Wähle einen anderen Server, um weiter zu synchronisieren.',
  },
  'serviceError.noConditionalWrites.title': {
    en: '{service} can’t sync safely',
    fr: '{service} ne permet pas une synchro sûre',
    es: '{service} no puede sincronizar con seguridad',
    de: '{service} kann nicht sicher synchronisieren',
  },
  'serviceError.noConditionalWrites.message': {
    en: 'It doesn’t support conditional writes (ETags), so two devices could overwrite each other. Use another server, or the companion.',
    fr: 'Il ne gère pas les écritures conditionnelles (ETag) : un appareil pourrait écraser les données d’un autre. Utilisez un autre serveur ou le compagnon.',
    es: 'No admite escrituras condicionales (ETag), así que un dispositivo podría sobrescribir a otro. Usa otro servidor o el complemento.',
    de: 'Ohne bedingte Schreibzugriffe (ETags) könnten sich zwei Geräte gegenseitig überschreiben. Nutze einen anderen Server oder den Companion.',
  },
  'serviceError.directoryNotWritable.title': {
    en: 'Can’t write to this folder',
    fr: 'Impossible d’écrire dans ce dossier',
    es: 'No se puede escribir en esta carpeta',
    de: 'Kein Schreibzugriff auf diesen Ordner',
  },
  'serviceError.directoryNotWritable.message': {
    en: 'Check that it exists on {service}, that it’s shared over WebDAV, and that this account may write to it.',
    fr: 'Vérifiez qu’il existe sur {service}, qu’il est partagé en WebDAV et que ce compte peut y écrire.',
    es: 'Comprueba que existe en {service}, que se comparte por WebDAV y que esta cuenta puede escribir en ella.',
    de: 'Prüfe, ob er auf {service} existiert, per WebDAV freigegeben ist und dieses Konto darin schreiben darf.',
  },
});
