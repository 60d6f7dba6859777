import type { playerWalk as english } from '../en/playerWalk';

export const playerWalk: typeof english = {
  walkToNamed: 'Aller ensuite à {{title}}',
  imHere: 'J’y suis',
  nextStop: 'Prochaine étape',
  nextStopNamed: 'Ensuite : {{title}}',
  afterThisStory: 'En attente de la fin du récit',
  directionsFrom: 'Indications de {{name}}',
  autoPlay: 'Lecture auto à l’arrivée',
  chime: 'Carillon à l’arrivée',
  recentre: 'Afficher le chemin vers la prochaine étape',
  showRoute: 'Afficher tout le parcours',
  arrived: 'Vous y êtes',
  rightHere: 'Juste ici',
  nearby: 'Tout près',
  nearbyReason: 'Le GPS est trop faible ici pour le confirmer.',
  behindYou: 'Derrière vous',
  allHeard: 'C’est la dernière étape',
  movingAway: 'Vous vous éloignez de {{title}}',
  atOfferedStop: 'Vous êtes à {{title}}. Choisissez « J’y suis » pour l’écouter',
  offlineMap: 'Hors ligne : tracé seul',
  closePlayer: 'Fermer le lecteur',
  placeSaved: 'Votre progression est enregistrée.',
  relativeDirection: {
    ahead: '{{guidance}}, devant vous',
    right: '{{guidance}}, sur votre droite',
    behind: '{{guidance}}, derrière vous',
    left: '{{guidance}}, sur votre gauche',
  },
  compass: {
    north: '{{distance}} au nord',
    northEast: '{{distance}} au nord-est',
    east: '{{distance}} à l’est',
    southEast: '{{distance}} au sud-est',
    south: '{{distance}} au sud',
    southWest: '{{distance}} au sud-ouest',
    west: '{{distance}} à l’ouest',
    northWest: '{{distance}} au nord-ouest',
  },
  signal: {
    accuracy: '{{title}} · à {{distance}} près',
    allow: 'Autoriser la position',
    resume: 'Reprendre',
    mayMissStops: 'Les prochaines étapes risquent d’être manquées.',
    good: {
      title: 'Bon signal GPS',
      advice: 'Chaque récit est prêt dès votre arrivée à l’étape.',
    },
    searching: {
      title: 'Localisation…',
      advice: 'Cela prend quelques secondes en extérieur.',
    },
    weak: {
      title: 'GPS faible',
      advice: 'Éloignez-vous des immeubles ou touchez « J’y suis ».',
    },
    lost: {
      title: 'Aucun signal GPS',
      advice: 'Placez-vous à ciel ouvert ou touchez « J’y suis » à l’étape.',
    },
    services_off: {
      title: 'Localisation désactivée',
      advice: 'Activez-la dans les réglages ou touchez « J’y suis » à chaque étape.',
    },
    approximate: {
      title: 'Position approximative',
      advice:
        'Activez la position exacte dans les réglages ou touchez « J’y suis » à chaque étape.',
    },
    denied: {
      title: 'Position non autorisée',
      advice: 'Autorisez-la dans les réglages ou touchez « J’y suis » à chaque étape.',
    },
    undetermined: {
      title: 'Position non partagée',
      advice: 'Partagez-la pour entendre chaque récit à l’arrivée, ou touchez « J’y suis ».',
    },
    suspended: {
      title: 'Balade en pause',
      advice:
        'La localisation s’est arrêtée après une heure d’inactivité, pour ménager la batterie.',
    },
  },
  alerts: {
    channelName: 'Arrivées pendant une balade',
    arrived: 'Vous y êtes : {{title}}',
    nearby: 'Êtes-vous à {{title}} ?',
    passed: 'Vous avez dépassé {{title}}. L’écouter ?',
    trackingBody: 'Votre position est suivie pour lancer chaque étape',
    suspendedTitle: 'Votre balade est en pause',
    suspendedBody:
      'La localisation est arrêtée pour ménager la batterie. Reprenez {{title}} quand vous voulez.',
  },
  firstStart: {
    title: 'Quand vous atteignez une étape',
    body: 'Rangez votre téléphone et marchez. Il tinte et vibre à chaque étape. Ce choix reste modifiable.',
    automatic: 'Lancer automatiquement',
    ask: 'Me demander',
  },
};
