import { defineMessages } from '../define-messages';

export const discoverMessages = defineMessages({
  'discover.searchPlaceholder': {
    en: 'Search films and series',
    fr: 'Rechercher films et séries',
    es: 'Buscar películas y series',
    de: 'Filme und Serien suchen',
  },
  'discover.feed.trending': { en: 'Trending', fr: 'Tendances', es: 'Tendencias', de: 'Im Trend' },
  'discover.feed.popularMovies': {
    en: 'Popular Films',
    fr: 'Films populaires',
    es: 'Películas populares',
    de: 'Beliebte Filme',
  },
  'discover.feed.popularSeries': {
    en: 'Popular Series',
    fr: 'Séries populaires',
    es: 'Series populares',
    de: 'Beliebte Serien',
  },
  'discover.feed.upcomingMovies': {
    en: 'Upcoming Films',
    fr: 'Prochaines sorties',
    es: 'Próximos estrenos',
    de: 'Bald im Kino',
  },
  'discover.rank': { en: 'No. {rank}', fr: 'Nº {rank}', es: 'N.º {rank}', de: 'Platz {rank}' },
  'discover.requestTitle': {
    en: 'Request {title}',
    fr: 'Demander {title}',
    es: 'Solicitar {title}',
    de: '{title} anfragen',
  },
  'discover.noMatch.title': {
    en: 'Nothing found for “{query}”',
    fr: 'Aucun résultat pour « {query} »',
    es: 'Sin resultados para «{query}»',
    de: 'Nichts gefunden für „{query}“',
  },
  'discover.noMatch.message': {
    en: 'Check the spelling, use fewer words or try the original title.',
    fr: 'Vérifiez l’orthographe, utilisez moins de mots ou essayez le titre original.',
    es: 'Revisa la ortografía, usa menos palabras o prueba con el título original.',
    de: 'Prüfe die Schreibweise, verwende weniger Wörter oder probiere den Originaltitel.',
  },
  'discover.emptyFeed.title': {
    en: 'No suggestions right now',
    fr: 'Aucune suggestion pour le moment',
    es: 'Ahora no hay sugerencias',
    de: 'Gerade keine Vorschläge',
  },
  'discover.emptyFeed.message': {
    en: 'Try again later. You can still search for any title.',
    fr: 'Réessayez plus tard. Vous pouvez toujours rechercher un titre.',
    es: 'Inténtalo más tarde. Puedes seguir buscando cualquier título.',
    de: 'Versuche es später erneut. Du kannst weiterhin nach jedem Titel suchen.',
  },
  'discover.searchOnly.title': {
    en: 'What would you like to watch?',
    fr: 'Qu’aimeriez-vous regarder ?',
    es: '¿Qué te apetece ver?',
    de: 'Was möchtest du sehen?',
  },
  'discover.searchOnly.message': {
    en: 'Search for a title to add it to your servers. With Seerr, you also see what’s trending here.',
    fr: 'Recherchez un titre pour l’ajouter à vos serveurs. Avec Seerr, vous verrez aussi les tendances ici.',
    es: 'Busca un título para añadirlo a tus servidores. Con Seerr, aquí también verás las tendencias.',
    de: 'Suche einen Titel, um ihn deinen Servern hinzuzufügen. Mit Seerr siehst du hier auch, was im Trend liegt.',
  },
  'discover.searchOnly.action': {
    en: 'Connect Seerr',
    fr: 'Connecter Seerr',
    es: 'Conectar Seerr',
    de: 'Seerr verbinden',
  },
  'discover.noService.title': {
    en: 'Find your next favourite',
    fr: 'Trouvez votre prochain coup de cœur',
    es: 'Encuentra tu próximo favorito',
    de: 'Finde deinen nächsten Favoriten',
  },
  'discover.noService.message': {
    en: 'Connect Seerr to browse and request titles, or Radarr and Sonarr to search and add them.',
    fr: 'Connectez Seerr pour parcourir et demander des titres, ou Radarr et Sonarr pour les rechercher et les ajouter.',
    es: 'Conecta Seerr para explorar y solicitar títulos, o Radarr y Sonarr para buscarlos y añadirlos.',
    de: 'Verbinde Seerr zum Stöbern und Anfragen oder Radarr und Sonarr zum Suchen und Hinzufügen.',
  },
});
