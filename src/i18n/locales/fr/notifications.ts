import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  channel: 'Mises à jour et rappels',
  open: 'Ouvrir',
  on: 'Activées',
  off: 'Désactivées',
  blocked: {
    title: 'Notifications non autorisées',
    body: 'Votre téléphone n’en affichera aucune sans votre accord.',
  },
  switches: {
    notifyOnArrival: {
      label: 'Arrivée à une étape',
      hint: 'Une alerte quand le téléphone est dans votre poche',
    },
    notifyOnDownloadUpdate: {
      label: 'Téléchargements à actualiser',
      hint: 'Quand une visite téléchargée a une nouvelle version',
    },
    notifyOnUnfinishedWalk: {
      label: 'Parcours inachevés',
      hint: 'Un seul rappel, le lendemain',
    },
  },
  download_update: {
    title: 'Une mise à jour est disponible',
    body: '« {{title}} » a une nouvelle version.',
  },
  unfinished_walk: {
    title: 'Terminez votre parcours',
    body: '« {{title}} » vous attend là où vous en étiez.',
  },
};
