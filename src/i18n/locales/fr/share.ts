import type { share as english } from '../en/share';

export const share: typeof english = {
  action: 'Partager',
  message: 'Écoutez « {{title}} » sur Cobbletale',
  failed: 'Le partage ne s’est pas ouvert. Réessayez.',
  link: {
    noStop: 'Pas d’étape {{number}}',
    removedStop: 'Cette étape ne fait plus partie de la visite',
  },
  print: {
    title: 'Kit à imprimer',
    introduction:
      'Les visiteurs scannent un code et écoutent dans leur navigateur, sans rien installer.',
    itemGroup: 'Document à imprimer',
    labels: {
      title: 'Cartels des étapes',
      description_one: 'Numéro, titre et code QR de chaque étape, sur {{count, number}} feuille.',
      description_other:
        'Numéro, titre et code QR de chaque étape, sur {{count, number}} feuilles.',
    },
    poster: {
      title: 'Affiche d’entrée',
      description: 'Votre couverture, un grand code QR et le mode d’emploi.',
    },
    booklet: {
      title: 'Livret en gros caractères',
      description: 'Toutes les transcriptions en corps 18, pour qui préfère lire.',
    },
    paper: 'Papier',
    paperSizes: {
      a4: 'A4',
      letter: 'Lettre',
    },
    action: 'Imprimer ou partager',
    unpublishedTitle: 'Publiez-la d’abord',
    unpublishedBody:
      'Les codes ouvrent votre page publique : le kit demande donc une de vos visites publiées.',
    openCreations: 'Mes créations',
  },
  staleLabels: {
    title_one: '{{count, number}} cartel imprimé sera faux',
    title_other: '{{count, number}} cartels imprimés seront faux',
    body: 'Si vous avez posé des cartels, changez ceux-ci après la publication. Le kit à imprimer contiendra les nouveaux.',
    renumbered: 'Devient la {{number}} : à réimprimer',
    removed: 'Supprimée : à retirer',
    others: 'Également ces numéros : {{numbers}}',
    confirm: 'Publier quand même',
    cancel: 'Continuer à modifier',
  },
};
