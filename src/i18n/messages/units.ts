import { defineMessages } from '../define-messages';

export const unitMessages = defineMessages({
  'units.bytes': {
    en: '{amount} {prefix}B',
    fr: '{amount} {prefix}o',
    es: '{amount} {prefix}B',
    de: '{amount} {prefix}B',
  },
  'units.speed': { en: '{size}/s', fr: '{size}/s', es: '{size}/s', de: '{size}/s' },
  'units.progress': {
    en: '{completed} of {total}',
    fr: '{completed} sur {total}',
    es: '{completed} de {total}',
    de: '{completed} von {total}',
  },
  'units.underOneMinute': { en: '< 1 min', fr: '< 1 min', es: '< 1 min', de: '< 1 Min.' },
  'units.minutes': {
    en: '{count, number} min',
    fr: '{count, number} min',
    es: '{count, number} min',
    de: '{count, number} Min.',
  },
  'units.hours': {
    en: '{count, number} h',
    fr: '{count, number} h',
    es: '{count, number} h',
    de: '{count, number} Std.',
  },
  'units.days': {
    en: '{count, number} d',
    fr: '{count, number} j',
    es: '{count, number} d',
    de: '{count, number} Tg.',
  },
  'units.timeLeft': { en: '{duration} left', fr: 'Encore {duration}', es: 'Quedan {duration}', de: 'Noch {duration}' },
  'units.episodeNumber': {
    en: 'S{seasonNumber} E{episodeNumber}',
    fr: 'S{seasonNumber} É{episodeNumber}',
    es: 'T{seasonNumber} E{episodeNumber}',
    de: 'S{seasonNumber} F{episodeNumber}',
  },
  'units.justNow': { en: 'just now', fr: 'à l’instant', es: 'hace un momento', de: 'gerade eben' },
  'units.minutesAgo': {
    en: '{count, plural, one {# minute} other {# minutes}} ago',
    fr: 'il y a {count, plural, one {# minute} other {# minutes}}',
    es: 'hace {count, plural, one {# minuto} other {# minutos}}',
    de: 'vor {count, plural, one {# Minute} other {# Minuten}}',
  },
  'units.hoursAgo': {
    en: '{count, plural, one {# hour} other {# hours}} ago',
    fr: 'il y a {count, plural, one {# heure} other {# heures}}',
    es: 'hace {count, plural, one {# hora} other {# horas}}',
    de: 'vor {count, plural, one {# Stunde} other {# Stunden}}',
  },
  'units.daysAgo': {
    en: '{count, plural, one {# day} other {# days}} ago',
    fr: 'il y a {count, plural, one {# jour} other {# jours}}',
    es: 'hace {count, plural, one {# día} other {# días}}',
    de: 'vor {count, plural, one {# Tag} other {# Tagen}}',
  },
  'units.monthsAgo': {
    en: '{count, plural, one {# month} other {# months}} ago',
    fr: 'il y a {count, plural, one {# mois} other {# mois}}',
    es: 'hace {count, plural, one {# mes} other {# meses}}',
    de: 'vor {count, plural, one {# Monat} other {# Monaten}}',
  },
  'units.yearsAgo': {
    en: '{count, plural, one {# year} other {# years}} ago',
    fr: 'il y a {count, plural, one {# an} other {# ans}}',
    es: 'hace {count, plural, one {# año} other {# años}}',
    de: 'vor {count, plural, one {# Jahr} other {# Jahren}}',
  },
});
