import { defineMessages } from '../define-messages';

export const aboutMessages = defineMessages({
  'about.title': { en: 'About', fr: 'À propos', es: 'Acerca de', de: 'Über die App' },
  'about.account.title': {
    en: 'No account, no tracking',
    fr: 'Ni compte ni suivi',
    es: 'Sin cuenta ni rastreo',
    de: 'Kein Konto, kein Tracking',
  },
  'about.account.detail': {
    en: 'The app talks straight to your servers. Your stats and taste are worked out on this device.',
    fr: 'L’app communique directement avec vos serveurs. Vos statistiques et vos goûts sont calculés sur cet appareil.',
    es: 'La app se comunica directamente con tus servidores. Tus estadísticas y gustos se calculan en este dispositivo.',
    de: 'Die App verbindet sich direkt mit deinen Servern. Deine Statistik wird auf diesem Gerät berechnet.',
  },
  'about.keys.title': {
    en: 'Your keys stay yours',
    fr: 'Vos clés restent à vous',
    es: 'Tus claves son tuyas',
    de: 'Deine Schlüssel bleiben bei dir',
  },
  'about.keys.detail': {
    en: 'Keys and passwords are kept in this device’s secure store. Sync and backups are encrypted with your passphrase.',
    fr: 'Clés et mots de passe sont dans le stockage sécurisé de l’appareil. Synchronisation et sauvegardes sont chiffrées avec votre phrase secrète.',
    es: 'Las claves y contraseñas están en el almacén seguro del dispositivo. La sincronización y las copias se cifran con tu frase de contraseña.',
    de: 'Schlüssel und Passwörter liegen im sicheren Speicher des Geräts. Sync und Backups sind mit deiner Passphrase verschlüsselt.',
  },
  'about.thirdParties.title': {
    en: 'Who else is contacted',
    fr: 'Qui d’autre est contacté',
    es: 'Con quién más se conecta',
    de: 'Wer sonst kontaktiert wird',
  },
  'about.thirdParties.detail': {
    en: 'Artwork hosts such as TMDB, your app store for purchases, and any online service that you add, such as Plex. Chromecast support and, on Android, the code scanner send diagnostics to Google.',
    fr: 'Les hébergeurs d’images comme TMDB, votre boutique d’apps pour les achats et les services en ligne que vous ajoutez, comme Plex. La fonction Chromecast et, sur Android, le lecteur de codes envoient des diagnostics à Google.',
    es: 'Servidores de imágenes como TMDB, tu tienda de apps para las compras y los servicios en línea que añadas, como Plex. La función Chromecast y, en Android, el lector de códigos envían diagnósticos a Google.',
    de: 'Bildquellen wie TMDB, dein App-Store für Käufe und Onlinedienste, die du hinzufügst, etwa Plex. Die Chromecast-Funktion und unter Android der Code-Scanner senden Diagnosedaten an Google.',
  },
  'about.crashReports.detail': {
    en: 'A report tells Sentry where the app failed, on which screens and on which system version. You can turn reports off in Settings.',
    fr: 'Un rapport indique à Sentry où l’app a échoué, sur quels écrans et avec quelle version du système. Vous pouvez les désactiver dans les réglages.',
    es: 'Un informe indica a Sentry dónde falló la app, en qué pantallas y con qué versión del sistema. Puedes desactivarlos en Ajustes.',
    de: 'Ein Bericht nennt Sentry die Fehlerstelle, die Ansichten und die Systemversion. Du kannst Berichte in den Einstellungen ausschalten.',
  },
  'about.credits': {
    en: 'Credits and licences',
    fr: 'Crédits et licences',
    es: 'Créditos y licencias',
    de: 'Quellen und Lizenzen',
  },
  'about.tmdb': {
    en: 'This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.',
    fr: 'Ce produit utilise TMDB et les API de TMDB, mais n’est ni soutenu, ni certifié, ni approuvé par TMDB.',
    es: 'Este producto usa TMDB y las API de TMDB, pero no está avalado, certificado ni aprobado por TMDB.',
    de: 'Dieses Produkt nutzt TMDB und die TMDB-APIs, wird von TMDB aber weder unterstützt noch zertifiziert oder anderweitig gebilligt.',
  },
  'about.trademarks': {
    en: 'The names and logos of services belong to their owners.',
    fr: 'Les noms et logos des services appartiennent à leurs propriétaires.',
    es: 'Los nombres y logotipos de los servicios pertenecen a sus propietarios.',
    de: 'Namen und Logos der Dienste gehören ihren Inhabern.',
  },
});
