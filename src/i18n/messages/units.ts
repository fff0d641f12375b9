import { defineMessages } from '../define-messages';

export const unitMessages = defineMessages({
  'units.bytes': {
    en: '{amount}\u00A0{prefix}B',
    fr: '{amount}\u00A0{prefix}o',
    es: '{amount}\u00A0{prefix}B',
    de: '{amount}\u00A0{prefix}B',
  },
  'units.speed': { en: '{size}/s', fr: '{size}/s', es: '{size}/s', de: '{size}/s' },
  'units.progress': {
    en: '{completed} of {total}',
    fr: '{completed} sur {total}',
    es: '{completed} de {total}',
    de: '{completed} von {total}',
  },
  'units.underOneMinute': {
    en: '<\u00A01\u00A0min',
    fr: '<\u00A01\u00A0min',
    es: '<\u00A01\u00A0min',
    de: '<\u00A01\u00A0Min.',
  },
  'units.minutes': {
    en: '{count, number}\u00A0min',
    fr: '{count, number}\u00A0min',
    es: '{count, number}\u00A0min',
    de: '{count, number}\u00A0Min.',
  },
  'units.hours': {
    en: '{count, number}\u00A0h',
    fr: '{count, number}\u00A0h',
    es: '{count, number}\u00A0h',
    de: '{count, number}\u00A0Std.',
  },
  'units.days': {
    en: '{count, number}\u00A0d',
    fr: '{count, number}\u00A0j',
    es: '{count, number}\u00A0d',
    de: '{count, number}\u00A0Tg.',
  },
  'units.timeLeft': { en: '{duration} left', fr: 'Encore {duration}', es: 'Quedan {duration}', de: 'Noch {duration}' },
  'units.episodeNumber': {
    en: 'S{seasonNumber}\u00A0E{episodeNumber}',
    fr: 'S{seasonNumber}\u00A0É{episodeNumber}',
    es: 'T{seasonNumber}\u00A0E{episodeNumber}',
    de: 'S{seasonNumber}\u00A0F{episodeNumber}',
  },
  'units.justNow': { en: 'just now', fr: 'à l’instant', es: 'hace un momento', de: 'gerade eben' },
  'units.minutesAgo': {
    en: '{count, plural, one {#\u00A0minute} other {#\u00A0minutes}} ago',
    fr: 'il y a {count, plural, one {#\u00A0minute} other {#\u00A0minutes}}',
    es: 'hace {count, plural, one {#\u00A0minuto} other {#\u00A0minutos}}',
    de: 'vor\u00A0{count, plural, one {#\u00A0Minute} other {#\u00A0Minuten}}',
  },
  'units.hoursAgo': {
    en: '{count, plural, one {#\u00A0hour} other {#\u00A0hours}} ago',
    fr: 'il y a {count, plural, one {#\u00A0heure} other {#\u00A0heures}}',
    es: 'hace {count, plural, one {#\u00A0hora} other {#\u00A0horas}}',
    de: 'vor\u00A0{count, plural, one {#\u00A0Stunde} other {#\u00A0Stunden}}',
  },
  'units.daysAgo': {
    en: '{count, plural, one {#\u00A0day} other {#\u00A0days}} ago',
    fr: 'il y a {count, plural, one {#\u00A0jour} other {#\u00A0jours}}',
    es: 'hace {count, plural, one {#\u00A0día} other {#\u00A0días}}',
    de: 'vor\u00A0{count, plural, one {#\u00A0Tag} other {#\u00A0Tagen}}',
  },
  'units.monthsAgo': {
    en: '{count, plural, one {#\u00A0month} other {#\u00A0months}} ago',
    fr: 'il y a {count, plural, one {#\u00A0mois} other {#\u00A0mois}}',
    es: 'hace {count, plural, one {#\u00A0mes} other {#\u00A0meses}}',
    de: 'vor\u00A0{count, plural, one {#\u00A0Monat} other {#\u00A0Monaten}}',
  },
  'units.yearsAgo': {
    en: '{count, plural, one {#\u00A0year} other {#\u00A0years}} ago',
    fr: 'il y a {count, plural, one {#\u00A0an} other {#\u00A0ans}}',
    es: 'hace {count, plural, one {#\u00A0año} other {#\u00A0años}}',
    de: 'vor\u00A0{count, plural, one {#\u00A0Jahr} other {#\u00A0Jahren}}',
  },
});
