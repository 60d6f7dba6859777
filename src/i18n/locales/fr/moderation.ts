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
    wrong: 'Faits inexacts ou trajet dangereux',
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
    noteHint: 'L’auteur ne saura pas qui a fait le signalement.',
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
  lastAction: 'Traité par {{name}}, {{timeAgo}}',
  actions: {
    hide: 'Masquer',
    keepHidden: 'Ne pas rétablir',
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
    emailDomain: 'E-mail vérifié chez {{domain}}',
    noEvidence: 'Aucun site ni contact indiqué',
    decline: 'Refuser la demande',
    declineNote: 'Motif',
    declineNoteHint:
      'Le demandeur le reçoit par e-mail. Précisez ce qui manque pour valider l’institution.',
    confirmTitle: 'Valider cette institution ?',
    confirmBody:
      '{{requester}} publiera des guides officiels au nom de « {{institution}} ». Cette décision est définitive.',
  },
  tools: {
    title: 'Outils de modération',
    exclusiveHint: 'Affiche le badge Exclusif',
    hide: 'Masquer cette visite',
    restoreHint: 'Rétablissez-la depuis Contenus masqués',
  },
  hiding: {
    consequence:
      'Une visite masquée quitte Explorer, et ses liens et codes imprimés ne fonctionnent plus.',
    reason: 'Motif',
    note: 'Mot à l’auteur (facultatif)',
    noteHint:
      'L’auteur le reçoit par e-mail, sans votre nom. Indiquez l’étape ou la photo à corriger.',
  },
  moderatorNote: 'Modération : « {{note}} »',
  hiddenNotice: {
    title: 'Masquée par la modération',
    reasons: {
      wrong: 'Elle a été signalée pour informations erronées.',
      offensive: 'Elle a été signalée comme offensante.',
      copyright: 'Elle a été signalée pour usage d’une œuvre sans autorisation.',
      other: 'Elle a été signalée pour non-respect des règles de la communauté.',
    },
    nextStep: 'Corrigez-la, puis demandez un réexamen.',
    waitingTitle: 'En attente de réexamen',
    waitingBody: 'Elle reste masquée jusqu’à la décision, que vous recevrez par e-mail.',
    resend: 'Envoyer mes corrections',
  },
  appeal: {
    title: 'Réexamen',
    action: 'Demander un réexamen',
    intro:
      'Un modérateur verra votre brouillon tel qu’il est maintenant : corrigez-le d’abord. Si la visite est rétablie, les auditeurs auront cette version.',
    message: 'Message (facultatif)',
    messageHint: 'Dites ce que vous avez changé, ou pourquoi rien ne doit changer.',
    send: 'Envoyer à la modération',
    sent: 'Envoyé. Vous recevrez la décision par e-mail.',
    draftChanged:
      'Non envoyé : le brouillon a changé pendant l’envoi. Vérifiez-le, puis réessayez.',
    received: 'L’auteur demande un réexamen',
    hiddenFor: 'Motif du masquage : {{reason}}',
  },
  staffOnly: 'Réservé aux modérateurs',
  staffOnlyBody: 'Pour alerter un modérateur, signalez la visite ou l’avis depuis sa page.',
};
