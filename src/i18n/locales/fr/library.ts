import type { library as english } from '../en/library';

export const library: typeof english = {
  tabs: {
    downloaded: 'Téléchargées',
    favourites: 'Favoris',
    progress: 'En cours',
    creations: 'Créations',
  },
  itemCount_one: '{{count, number}} visite',
  itemCount_other: '{{count, number}} visites',
  withdrawn: 'Plus disponible',
  finished: 'Terminée',
  noStreetMap: 'Hors ligne, la carte montre le tracé et votre position, mais pas les rues.',
  downloaded: {
    heading: 'Sur ce téléphone',
    emptyTitle: 'Aucun téléchargement',
    emptyBody:
      'Téléchargez un parcours ou un guide de musée en Wi-Fi, puis écoutez-le partout, même sans réseau.',
  },
  favourites: {
    heading: 'Pour plus tard',
    emptyTitle: 'Aucun favori',
    emptyBody: 'Touchez le cœur d’une visite pour la retrouver ici.',
    action: 'Favori',
    remove: 'Retirer {{title}} des favoris',
    removed: 'Retirée des favoris',
    undo: 'Annuler',
  },
  progress: {
    heading: 'À reprendre',
    emptyTitle: 'Aucune visite en cours',
    emptyBody:
      'Commencez une visite et arrêtez-vous à votre guise. Elle vous attend ici, à la seconde près.',
    continue: 'Reprendre',
    stop: 'Étape {{number}}',
    heard: 'Étapes terminées : {{heardCount, number}} sur {{stopCount, number}}',
  },
  status: {
    ready: 'Prête hors ligne',
    withdrawn: 'Retirée · reste lisible',
    outdated: 'Ancienne version',
    queued: 'En attente',
    waitingForConnection: 'En attente de connexion',
    interrupted: 'Interrompu · les fichiers reçus sont gardés',
    disk_full: 'Espace insuffisant sur ce téléphone',
    cancelled: 'Des fichiers manquent',
    unavailable: 'Incomplète et plus disponible',
    received: '{{received}} sur {{total}}',
    downloading: 'En cours · {{received}} sur {{total}}',
    percent: '{{value}} %',
  },
  actions: {
    download: 'Télécharger',
    downloaded: 'Téléchargé',
    waiting: 'En attente',
    update: 'Actualiser',
    updateHint: 'Seuls les changements sont téléchargés. Votre progression est conservée.',
    cancel: 'Annuler le téléchargement',
    options: 'Options de {{title}}',
    remove: 'Supprimer le téléchargement',
    removeHint: 'Libère de l’espace. Votre progression est conservée.',
    removeOfflineHint: 'Sans connexion, vous ne pourrez pas la retélécharger.',
    removeWithdrawnHint: 'Elle a été retirée : vous ne pourrez plus la télécharger.',
  },
  diskFull:
    'Espace insuffisant pour « {{title}} ». Libérez {{size}} sur ce téléphone, puis touchez Réessayer.',
  refused: {
    review: 'Votre avis n’a pas été publié. {{reason}}',
    favourite: 'Un favori n’a pas été enregistré dans votre compte. {{reason}}',
    progress: 'Votre progression n’est enregistrée que sur ce téléphone. {{reason}}',
  },
  events: {
    started: 'Téléchargement de {{title}}',
    finished: '{{title}} est disponible hors ligne',
    walkFinished: 'Téléchargé. Hors ligne, sa carte montre le tracé, mais pas les rues.',
    interrupted: 'Le téléchargement de {{title}} a été interrompu',
  },
};
