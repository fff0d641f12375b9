import { defineMessages } from '../define-messages';

export const subtitlesMessages = defineMessages({
  'service.bazarr.description': {
    en: 'Finds missing subtitles',
    fr: 'Trouve les sous-titres manquants',
    es: 'Busca los subtítulos que faltan',
    de: 'Findet fehlende Untertitel',
  },
  'subtitles.title': { en: 'Subtitles', fr: 'Sous-titres', es: 'Subtítulos', de: 'Untertitel' },
  'subtitles.noService': {
    en: 'Add Bazarr to see which subtitles are missing and fetch them.',
    fr: 'Ajoutez Bazarr pour voir les sous-titres manquants et les récupérer.',
    es: 'Añade Bazarr para ver qué subtítulos faltan y descargarlos.',
    de: 'Füge Bazarr hinzu, um fehlende Untertitel zu sehen und zu laden.',
  },
  'subtitles.missing': {
    en: 'Missing subtitles',
    fr: 'Sous-titres manquants',
    es: 'Subtítulos que faltan',
    de: 'Fehlende Untertitel',
  },
  'subtitles.missingUnit': {
    en: '{count, plural, one {missing} other {missing}}',
    fr: '{count, plural, one {manquant} other {manquants}}',
    es: '{count, plural, one {pendiente} other {pendientes}}',
    de: '{count, plural, one {fehlt} other {fehlen}}',
  },
  'subtitles.byLanguage': { en: 'By language', fr: 'Par langue', es: 'Por idioma', de: 'Nach Sprache' },
  'subtitles.latest': { en: 'Latest', fr: 'Récents', es: 'Recientes', de: 'Neueste' },
  'subtitles.films': {
    en: '{count, plural, one {Film} other {Films}} waiting',
    fr: '{count, plural, one {Film} other {Films}} en attente',
    es: '{count, plural, one {Película pendiente} other {Películas pendientes}}',
    de: '{count, plural, one {Offener Film} other {Offene Filme}}',
  },
  'subtitles.episodes': {
    en: '{count, plural, one {Episode} other {Episodes}} waiting',
    fr: '{count, plural, one {Épisode} other {Épisodes}} en attente',
    es: '{count, plural, one {Episodio pendiente} other {Episodios pendientes}}',
    de: '{count, plural, one {Offene Folge} other {Offene Folgen}}',
  },
  'subtitles.forced': { en: 'Forced', fr: 'Forcés', es: 'Forzados', de: 'Erzwungen' },
  'subtitles.hearingImpaired': { en: 'SDH', fr: 'SME', es: 'SDH', de: 'SDH' },
  'subtitles.fetch': {
    en: 'Fetch subtitle: {name}',
    fr: 'Récupérer le sous-titre : {name}',
    es: 'Descargar subtítulo: {name}',
    de: 'Untertitel laden: {name}',
  },
  'subtitles.requested.title': {
    en: 'Asked {service} to fetch it',
    fr: 'Demande envoyée à {service}',
    es: 'Se ha pedido a {service}',
    de: 'Bei {service} angefordert',
  },
  'subtitles.requested.message': {
    en: 'It leaves this list once it’s found.',
    fr: 'Il quittera cette liste une fois trouvé.',
    es: 'Saldrá de esta lista cuando se encuentre.',
    de: 'Sobald er gefunden ist, verschwindet er aus der Liste.',
  },
  'subtitles.empty.title': {
    en: 'Nothing is missing',
    fr: 'Il ne manque rien',
    es: 'No falta nada',
    de: 'Nichts fehlt',
  },
  'subtitles.empty.message': {
    en: 'Every film and episode has the languages you chose in {service}.',
    fr: 'Chaque film et épisode dispose des langues choisies dans {service}.',
    es: 'Cada película y episodio tiene los idiomas que elegiste en {service}.',
    de: 'Alle Filme und Folgen haben die Sprachen, die du in {service} gewählt hast.',
  },
});
