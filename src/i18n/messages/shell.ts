import { defineMessages } from '../define-messages';

export const shellMessages = defineMessages({
  'shell.appName': { en: 'Media Control', fr: 'Media Control', es: 'Media Control', de: 'Media Control' },
  'shell.sampleProfile': { en: 'Sample data', fr: 'Données d’exemple', es: 'Datos de ejemplo', de: 'Beispieldaten' },
  'shell.home': { en: 'Home', fr: 'Accueil', es: 'Inicio', de: 'Start' },
  'shell.discover': { en: 'Discover', fr: 'Découvrir', es: 'Descubrir', de: 'Entdecken' },
  'shell.library': { en: 'Library', fr: 'Bibliothèque', es: 'Biblioteca', de: 'Mediathek' },
  'shell.requests': { en: 'Requests', fr: 'Demandes', es: 'Solicitudes', de: 'Anfragen' },
  'shell.downloads': { en: 'Downloads', fr: 'Téléchargements', es: 'Descargas', de: 'Downloads' },
  'shell.calendar': { en: 'Calendar', fr: 'Calendrier', es: 'Calendario', de: 'Kalender' },
  'shell.stats': { en: 'Stats and Taste', fr: 'Stats et goûts', es: 'Datos y gustos', de: 'Statistik' },
  'shell.settings': { en: 'Settings', fr: 'Réglages', es: 'Ajustes', de: 'Einstellungen' },
  'shell.entertainment': { en: 'Entertainment', fr: 'Divertissement', es: 'Entretenimiento', de: 'Unterhaltung' },
  'shell.screenError.title': {
    en: 'This screen stopped working',
    fr: 'Cet écran a cessé de fonctionner',
    es: 'Esta pantalla ha dejado de funcionar',
    de: 'Diese Ansicht funktioniert gerade nicht',
  },
  'shell.screenError.message': {
    en: 'The fault is in the app, not on your servers. Your services and settings are unchanged.',
    fr: 'Le problème vient de l’app, pas de vos serveurs. Vos services et vos réglages sont intacts.',
    es: 'El fallo está en la app, no en tus servidores. Tus servicios y ajustes siguen igual.',
    de: 'Der Fehler liegt in der App, nicht bei deinen Servern. Deine Dienste und Einstellungen sind unverändert.',
  },
  'shell.notFound.title': {
    en: 'This link leads nowhere',
    fr: 'Ce lien ne mène nulle part',
    es: 'Este enlace no lleva a ningún sitio',
    de: 'Dieser Link führt ins Leere',
  },
  'shell.notFound.message': {
    en: 'It may be incomplete, or meant for a newer version of the app.',
    fr: 'Il est peut-être incomplet, ou prévu pour une version plus récente de l’app.',
    es: 'Puede que esté incompleto o que sea para una versión más reciente de la app.',
    de: 'Vielleicht ist er unvollständig oder für eine neuere Version der App gedacht.',
  },
  'shell.notFound.action': { en: 'Go to Home', fr: 'Aller à l’accueil', es: 'Ir a Inicio', de: 'Zur Startseite' },
});
