import { defineMessages } from '../define-messages';

export const signInErrorMessages = defineMessages({
  'serviceError.sessionLimitReached.title': {
    en: '{service} has too many sign-ins',
    fr: '{service} a trop de sessions ouvertes',
    es: '{service} tiene demasiadas sesiones abiertas',
    de: '{service} hat zu viele offene Sitzungen',
  },
  'serviceError.sessionLimitReached.message': {
    en: 'Sign out of {service} somewhere else, or wait half an hour for a session to end.',
    fr: 'Déconnectez-vous de {service} ailleurs, ou attendez une demi-heure qu’une session expire.',
    es: 'Cierra la sesión de {service} en otro sitio o espera media hora a que caduque alguna.',
    de: 'Melde dich woanders von {service} ab oder warte eine halbe Stunde, bis eine Sitzung endet.',
  },
  'serviceError.twoFactorUnsupported.title': {
    en: '{service} asks for a two-factor code',
    fr: '{service} demande un code de double authentification',
    es: '{service} pide un código de verificación',
    de: '{service} verlangt einen Zwei-Faktor-Code',
  },
  'serviceError.twoFactorUnsupported.message': {
    en: 'Use an app password, an API key or a local account instead.',
    fr: 'Utilisez plutôt un mot de passe d’application, une clé API ou un compte local.',
    es: 'Usa una contraseña de aplicación, una clave API o una cuenta local.',
    de: 'Nimm stattdessen ein App-Passwort, einen API-Schlüssel oder ein lokales Konto.',
  },
});
