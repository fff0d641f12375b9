import { defineMessages } from '../define-messages';

export const servicePickerMessages = defineMessages({
  'servicePicker.search': {
    en: 'Search services',
    fr: 'Rechercher un service',
    es: 'Buscar servicios',
    de: 'Dienste suchen',
  },
  'servicePicker.category.mediaServer': {
    en: 'Media servers',
    fr: 'Serveurs multimédias',
    es: 'Servidores multimedia',
    de: 'Medienserver',
  },
  'servicePicker.category.requestManager': {
    en: 'Request managers',
    fr: 'Gestionnaires de demandes',
    es: 'Gestores de solicitudes',
    de: 'Anfragenverwaltung',
  },
  'servicePicker.category.libraryManager': {
    en: 'Library managers',
    fr: 'Gestionnaires de bibliothèque',
    es: 'Gestores de biblioteca',
    de: 'Mediathekverwaltung',
  },
  'servicePicker.category.downloadClient': {
    en: 'Download clients',
    fr: 'Clients de téléchargement',
    es: 'Clientes de descarga',
    de: 'Download-Clients',
  },
  'servicePicker.category.containerHost': { en: 'Containers', fr: 'Conteneurs', es: 'Contenedores', de: 'Container' },
  'servicePicker.category.server': {
    en: 'Servers and storage',
    fr: 'Serveurs et stockage',
    es: 'Servidores y almacenamiento',
    de: 'Server und Speicher',
  },
  'servicePicker.category.dnsBlocker': {
    en: 'DNS blockers',
    fr: 'Bloqueurs DNS',
    es: 'Bloqueadores DNS',
    de: 'DNS-Blocker',
  },
  'servicePicker.category.network': { en: 'Network', fr: 'Réseau', es: 'Red', de: 'Netzwerk' },
  'servicePicker.category.smartHome': {
    en: 'Smart home',
    fr: 'Maison connectée',
    es: 'Hogar inteligente',
    de: 'Smart Home',
  },
  'servicePicker.category.monitoring': { en: 'Monitoring', fr: 'Supervision', es: 'Monitorización', de: 'Überwachung' },
  'servicePicker.noMatch.title': {
    en: 'No matching service',
    fr: 'Aucun service trouvé',
    es: 'Ningún servicio coincide',
    de: 'Kein passender Dienst',
  },
  'servicePicker.noMatch.message': {
    en: 'Check the spelling, or search for what it does, such as “films”.',
    fr: 'Vérifiez l’orthographe ou cherchez par usage, par exemple « films ».',
    es: 'Revisa la ortografía o busca por función, como «películas».',
    de: 'Prüfe die Schreibweise oder suche nach dem Zweck, etwa „Filme“.',
  },
  'servicePicker.showAll': {
    en: 'Show all services',
    fr: 'Afficher tous les services',
    es: 'Mostrar todos los servicios',
    de: 'Alle Dienste anzeigen',
  },
});
