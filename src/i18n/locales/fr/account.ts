import type { account as english } from '../en/account';

export const account: typeof english = {
  guest: {
    title: 'Vous écoutez sans compte',
    body: 'Connectez-vous pour donner votre avis, publier vos parcours et retrouver vos favoris partout.',
  },
  sections: {
    settings: 'Réglages',
    museums: 'Pour les musées',
    about: 'Confidentialité et infos',
    account: 'Votre compte',
  },
  version: 'Cobbletale {{version}}',
  autoPlay: 'Lecture auto à l’arrivée',
  followDevice: 'Comme ce téléphone',
  language: 'Langue',
  units: {
    title: 'Distances',
    metric: 'Kilomètres',
    imperial: 'Miles',
  },
  diagnostics: {
    label: 'Diagnostics anonymes',
    hint: 'Plantages et nombre d’écoutes',
  },
  permissions: {
    title: 'Autorisations',
    intro:
      'Toutes sont facultatives. Vous pouvez toujours choisir les étapes à la main et importer un fichier audio.',
    allow: 'Autoriser',
    allowNamed: 'Autoriser : {{name}}',
    names: {
      location: 'Localisation',
      microphone: 'Micro',
      notifications: 'Notifications',
    },
    purposes: {
      location: 'Trouve les visites proches et propose chaque récit à votre arrivée.',
      microphone: 'Enregistre votre voix quand vous créez une étape.',
      notifications: 'Vous prévient à chaque étape quand l’écran est éteint.',
    },
    states: {
      granted: 'Accès autorisé',
      undetermined: 'Pas encore autorisé',
      denied: 'Accès refusé',
      approximate: 'Approximative : les étapes demandent la position exacte',
      services_off: 'Désactivée sur ce téléphone',
    },
  },
  profile: {
    title: 'Profil',
    edit: 'Modifier le profil',
    addPhoto: 'Ajouter une photo',
    changePhoto: 'Changer la photo',
    removePhoto: 'Retirer la photo',
    emailHint: 'Votre e-mail n’est jamais montré aux autres.',
    saved: 'Profil enregistré',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    body: 'Les téléchargements restent sur ce téléphone. Vos brouillons, votre progression et les envois en attente reviendront à votre prochaine connexion ici.',
  },
  deletion: {
    title: 'Supprimer le compte',
    warning: 'Cette action est définitive',
    warningBody:
      'Profil, photo, avis, favoris, progression et brouillons sont effacés, vos sessions fermées.',
    question: 'Vos visites publiées',
    choiceRequired: 'Choisissez le sort de vos visites.',
    choices: {
      delete: 'Les supprimer',
      unpublish: 'Les dépublier',
    },
    choiceHints: {
      delete: 'Avec leur audio et leurs photos.',
      unpublish: 'Retirées d’Explorer et conservées sans votre nom.',
    },
    downloadsNote: 'Les copies téléchargées restent lisibles.',
    action: 'Supprimer mon compte',
    done: 'Votre compte a été supprimé',
  },
  emailChange: {
    title: 'Corriger l’e-mail',
    hint: 'Pas encore vérifié. Touchez pour corriger une erreur.',
    intro: 'Nous enverrons un nouveau lien à cette adresse. Les précédents ne fonctionneront plus.',
    action: 'Enregistrer et envoyer',
  },
  institution: {
    title: 'Institution',
    request: 'Demander un profil d’institution',
    requestHint: 'Vos audioguides officiels, sans frais',
    intro:
      'Vous travaillez pour un musée ou une exposition ? Après validation par un modérateur, vos guides pourront porter son nom et le badge Officiel, sans frais.',
    name: 'Nom de l’institution',
    city: 'Ville',
    evidence: 'Site web, ou comment vérifier',
    evidenceHint:
      'Par exemple la page de l’équipe ou le numéro de l’accueil. La modération voit aussi le domaine de votre e-mail, jamais l’adresse.',
    kind: 'Type',
    kinds: {
      museum: 'Musée',
      exhibition: 'Exposition',
    },
    send: 'Envoyer la demande',
    createGuide: 'Créer un guide',
    states: {
      waiting: 'En attente d’un modérateur',
      verified: 'Validée',
      declined: 'Demande refusée',
    },
    stateBodies: {
      waiting:
        'La décision apparaîtra ici. Vous pouvez déjà créer votre guide et le marquer Officiel plus tard.',
      verified:
        'Activez Officiel dans les Détails d’un guide, même ancien, puis publiez-le. Les auditeurs verront le nom de votre institution.',
      declined:
        'Un modérateur n’a pas pu la valider. Ajoutez un moyen de vérifier et refaites une demande.',
    },
  },
  unsaved: {
    title: 'Quitter sans terminer ?',
    body: 'Ce que vous avez saisi ici sera perdu.',
    leave: 'Quitter',
    stay: 'Continuer la saisie',
  },
  crash: {
    title: 'Un problème est survenu',
    body: 'Cet écran a cessé de fonctionner. Votre progression, vos téléchargements et vos brouillons sont toujours là.',
  },
};
