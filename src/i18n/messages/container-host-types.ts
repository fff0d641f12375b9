import { defineMessages } from '../define-messages';

/** The `description` and `help` of each container host, as in `serviceTypeMessages`. */
export const containerHostTypeMessages = defineMessages({
  'service.docker.description': {
    en: 'The containers of one Docker Engine',
    fr: 'Les conteneurs d’un moteur Docker',
    es: 'Los contenedores de un motor Docker',
    de: 'Die Container einer Docker Engine',
  },
  'service.docker.help': {
    en: 'Docker has no sign-in, so never open its port to the internet. A socket proxy needs CONTAINERS=1, POST=1 for the controls, and IMAGES=1 and DISTRIBUTION=1 to find updates.',
    fr: 'Docker ne demande aucune identification : n’ouvrez jamais son port sur Internet. Un proxy de socket requiert CONTAINERS=1, POST=1 pour les commandes, ainsi que IMAGES=1 et DISTRIBUTION=1 pour trouver les mises à jour.',
    es: 'Docker no tiene inicio de sesión, así que nunca abras su puerto a internet. Un proxy de socket necesita CONTAINERS=1, POST=1 para los controles, e IMAGES=1 y DISTRIBUTION=1 para encontrar actualizaciones.',
    de: 'Docker kennt keine Anmeldung. Öffne den Port also nie zum Internet. Ein Socket-Proxy braucht CONTAINERS=1, POST=1 zum Steuern sowie IMAGES=1 und DISTRIBUTION=1, um Updates zu finden.',
  },
  'service.podman.description': {
    en: 'The containers of one Podman host',
    fr: 'Les conteneurs d’un hôte Podman',
    es: 'Los contenedores de un equipo con Podman',
    de: 'Die Container eines Podman-Hosts',
  },
  'service.podman.help': {
    en: 'Start its API with “podman system service”. It has no sign-in, so never open its port to the internet.',
    fr: 'Lancez son API avec « podman system service ». Elle ne demande aucune identification : n’ouvrez jamais son port sur Internet.',
    es: 'Inicia su API con «podman system service». No tiene inicio de sesión, así que nunca abras su puerto a internet.',
    de: 'Starte die API mit „podman system service“. Sie kennt keine Anmeldung. Öffne den Port also nie zum Internet.',
  },
  'service.portainer.description': {
    en: 'Containers and updates in every environment',
    fr: 'Conteneurs et mises à jour de chaque environnement',
    es: 'Contenedores y actualizaciones de cada entorno',
    de: 'Container und Updates aller Umgebungen',
  },
  'service.portainer.help': {
    en: 'Create one in Portainer under My account › Access tokens.',
    fr: 'Créez-en une dans Portainer, sous My account › Access tokens.',
    es: 'Crea una en Portainer, en My account › Access tokens.',
    de: 'Du erstellst ihn in Portainer unter My account › Access tokens.',
  },
  'service.komodo.description': {
    en: 'Stacks and deployments across servers',
    fr: 'Stacks et déploiements sur plusieurs serveurs',
    es: 'Stacks y despliegues en varios servidores',
    de: 'Stacks und Deployments auf mehreren Servern',
  },
  'service.komodo.help': {
    en: 'Create a key and its secret in Komodo 2 or later, under Settings › Profile.',
    fr: 'Créez une clé et son secret dans Komodo 2 ou ultérieur, sous Settings › Profile.',
    es: 'Crea una clave y su secreto en Komodo 2 o posterior, en Settings › Profile.',
    de: 'Du erstellst Schlüssel und Secret ab Komodo 2 unter Settings › Profile.',
  },
});
