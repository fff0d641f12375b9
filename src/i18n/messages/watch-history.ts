import { defineMessages } from '../define-messages';

export const watchHistoryMessages = defineMessages({
  'service.tautulli.description': {
    en: 'Records who watched what on Plex',
    fr: 'Enregistre qui a regardé quoi sur Plex',
    es: 'Registra quién ha visto qué en Plex',
    de: 'Hält fest, wer was auf Plex gesehen hat',
  },
  'service.tautulli.help': {
    en: 'Find it in Tautulli under Settings › Web Interface, with the API enabled.',
    fr: 'Elle se trouve dans Tautulli, sous Settings › Web Interface, une fois l’API activée.',
    es: 'Está en Tautulli, en Settings › Web Interface, con la API activada.',
    de: 'Du findest ihn in Tautulli unter Settings › Web Interface, wenn die API aktiviert ist.',
  },
  'watchHistory.title': { en: 'Watch history', fr: 'Historique', es: 'Historial', de: 'Verlauf' },
  'watchHistory.noService': {
    en: 'Add Tautulli to see who watched what on Plex.',
    fr: 'Ajoutez Tautulli pour voir qui a regardé quoi sur Plex.',
    es: 'Añade Tautulli para ver quién ha visto qué en Plex.',
    de: 'Füge Tautulli hinzu, um zu sehen, wer was auf Plex geschaut hat.',
  },
  'watchHistory.streamUnit': {
    en: '{count, plural, one {stream now} other {streams now}}',
    fr: '{count, plural, one {lecture} other {lectures}}',
    es: '{count, plural, one {en curso} other {en curso}}',
    de: '{count, plural, one {Stream} other {Streams}}',
  },
  'watchHistory.progress': { en: 'Watched', fr: 'Progression', es: 'Visto', de: 'Gesehen' },
  'watchHistory.recent': {
    en: 'Recently Watched',
    fr: 'Vus récemment',
    es: 'Visto recientemente',
    de: 'Zuletzt gesehen',
  },
  'watchHistory.topViewers': {
    en: 'Who watched most',
    fr: 'Qui regarde le plus',
    es: 'Quién ha visto más',
    de: 'Top-Zuschauer',
  },
  'watchHistory.period': {
    en: '{count, number} days',
    fr: '{count, number} jours',
    es: '{count, number} días',
    de: '{count, number} Tage',
  },
  'watchHistory.empty.title': {
    en: 'Nothing watched yet',
    fr: 'Rien n’a encore été vu',
    es: 'Aún no se ha visto nada',
    de: 'Noch nichts gesehen',
  },
  'watchHistory.empty.message': {
    en: 'Play a film or an episode. {service} lists it here when it ends.',
    fr: 'Lancez un film ou un épisode. {service} l’affichera ici à la fin.',
    es: 'Reproduce una película o un episodio. {service} lo mostrará aquí al terminar.',
    de: 'Spiele einen Film oder eine Folge ab. {service} führt die Wiedergabe danach hier auf.',
  },
});
