import type { moderation as english } from '../en/moderation';

export const moderation: typeof english = {
  title: 'Modération',
  reasons: {
    wrong: 'Faux ou trompeur',
    offensive: 'Offensant',
    copyright: 'Droit d’auteur',
    other: 'Autre motif',
  },
  reasonHints: {
    wrong: 'Faits inexacts ou indications dangereuses',
    offensive: 'Haineux, injurieux ou explicite',
    copyright: 'Utilise une œuvre sans autorisation',
    other: 'Spam ou autre infraction aux règles',
  },
  targets: {
    experience: 'Visite',
    review: 'Avis',
  },
  report: {
    action: 'Signaler',
    question: {
      experience: 'Quel est le problème avec cette visite ?',
      review: 'Quel est le problème avec cet avis ?',
    },
    reasonRequired: 'Choisissez un motif.',
    note: 'Précisions (facultatif)',
    noteHint: 'L’auteur ne saura pas qui l’a signalé.',
    send: 'Envoyer le signalement',
    sent: 'Merci. Un modérateur va l’examiner.',
  },
  queues: {
    open: 'À traiter',
    hidden: 'Masqués',
    institutions: 'Institutions',
  },
  queueLinks: {
    open: 'Signalements à traiter',
    hidden: 'Contenus masqués',
    institutions: 'Demandes d’institutions',
  },
  emptyTitles: {
    open: 'Aucun signalement à traiter',
    hidden: 'Rien n’est masqué',
    institutions: 'Aucune demande en attente',
  },
  emptyBodies: {
    open: 'Les signalements des auditeurs apparaîtront ici.',
    hidden: 'Les contenus masqués figurent ici et peuvent être rétablis.',
    institutions: 'Les musées et expositions qui demandent un profil apparaîtront ici.',
  },
  refresh: 'Actualiser',
  reportCount_one: '{{count, number}} signalement',
  reportCount_other: '{{count, number}} signalements',
  showMoreReports: 'Voir les précédents',
  byAuthor: 'Par {{name}}',
  deletedAccount: 'un compte supprimé',
  openExperience: 'Ouvrir {{title}}',
  lastAction: 'Dernière décision par {{name}}, {{timeAgo}}',
  actions: {
    hide: 'Masquer',
    dismiss: 'Classer',
    restore: 'Rétablir',
    verify: 'Valider',
    decline: 'Refuser',
  },
  outcomes: {
    hide: 'Masqué pour les auditeurs',
    dismiss: 'Signalement classé',
    restore: 'Rétabli. Le contenu est public, sauf si son auteur l’a retiré.',
    verify: 'Institution validée',
    decline: 'Demande refusée',
  },
  request: {
    requestedBy: 'Demandé par {{name}}, {{timeAgo}}',
    confirmTitle: 'Valider cette institution ?',
    confirmBody:
      '{{requester}} publiera des guides officiels au nom de « {{institution}} ». Cette décision est définitive.',
  },
  tools: {
    title: 'Outils de modération',
    exclusiveHint: 'Affiche le badge Exclusif',
    hide: 'Masquer cette visite',
    hideHint: 'Elle quitte Explorer et son auteur voit le motif.',
    restoreHint: 'Rétablissez-la depuis Contenus masqués',
  },
  staffOnly: 'Réservé aux modérateurs',
};
