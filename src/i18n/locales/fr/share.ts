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
    itemGroup: 'Document à imprimer',
    labels: {
      title: 'Cartels',
      description: 'Les visiteurs scannent le code d’une étape et l’écoutent sans rien installer.',
    },
    poster: {
      title: 'Affiche d’entrée',
      description: 'Votre couverture, un grand code QR et le mode d’emploi.',
    },
    booklet: {
      title: 'Livret en gros caractères',
      description: 'Toutes les transcriptions en corps 18, pour qui préfère lire.',
    },
    labelSize: 'Format',
    dimensions: '{{widthMm}}×{{heightMm}} mm',
    scopes: { all: 'Tous', changed: 'Modifiés', chosen: 'Choisir' },
    scopeHints: {
      all: 'Imprimez à 100 % et découpez selon les pointillés.',
      changed: 'Les derniers cartels qui ont changé.',
      chosen: 'Cochez les cartels à imprimer.',
    },
    noChanges: 'Aucun cartel n’a changé. Touchez Choisir pour en réimprimer un.',
    labelCount_one: '{{count, number}} cartel',
    labelCount_other: '{{count, number}} cartels',
    sheetCount_one: '{{labels}} sur {{count, number}} feuille',
    sheetCount_other: '{{labels}} sur {{count, number}} feuilles',
    nothingToPrint: 'Aucun cartel à imprimer',
    changes: {
      added: 'Nouvelle étape',
      renamed: 'Porte un nouveau titre',
      renumbered: 'Remplace le cartel n° {{number}}',
      removed: 'Cartel à retirer',
      removedTitle: 'Étape supprimée',
    },
    missingTranscripts_one:
      '{{count, number}} étape sur {{total, number}} n’a pas de transcription',
    missingTranscripts_other:
      '{{count, number}} étapes sur {{total, number}} n’ont pas de transcription',
    missingTranscriptsBody: 'Le lecteur n’y trouvera qu’un titre et un code.',
    addTranscripts: 'Les ajouter',
    pendingChanges: 'Modifications non publiées',
    pendingChangesBody: 'Le kit imprime la version publiée.',
    reviewChanges: 'Vérifier et publier',
    paper: 'Papier',
    paperSizes: {
      a4: 'A4',
      letter: 'US Letter',
    },
    action: 'Imprimer ou partager',
    unpublishedTitle: 'Publiez-la d’abord',
    unpublishedBody:
      'Les codes ouvrent votre page publique : le kit demande donc une de vos visites publiées.',
    openCreations: 'Mes créations',
  },
  staleLabels: {
    title_one: '{{count, number}} cartel imprimé ne sera plus à jour',
    title_other: '{{count, number}} cartels imprimés ne seront plus à jour',
    body: 'Si vous avez posé des cartels, changez ceux-ci après la publication. Le kit à imprimer contiendra les nouveaux.',
    renumbered: 'Passe au n° {{number}} : à réimprimer',
    renamed: 'Nouveau titre : à réimprimer',
    removed: 'Étape supprimée : à retirer',
    others: 'Également ces numéros : {{numbers}}',
    confirm: 'Publier quand même',
    cancel: 'Continuer à modifier',
  },
};
