import type { map as english } from '../en/map';

export const map: typeof english = {
  yourPosition: 'Votre position',
  scale: 'Échelle de la carte : {{distance}}',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  locateMe: 'Afficher ma position',
  locationDenied: 'Autorisez la localisation pour voir ce qui vous entoure.',
  locationOff: 'La localisation est désactivée sur ce téléphone.',
  noPosition: 'Position introuvable. Réessayez à l’extérieur.',
  cluster: '{{total, number}} visites',
  thousands: '{{value, number}}k',
  sharedStart: '{{total, number}} visites commencent ici',
  emptyArea: 'Aucun départ dans cette zone',
  noMatchInArea: 'Aucun résultat dans cette zone',
  noDownloadInArea: 'Aucun téléchargement dans cette zone',
  showNearest: 'Voir la plus proche',
  places: {
    search: 'Chercher une ville ou un lieu',
    nearby: 'Dans cette zone',
    heading: 'Lieux',
    otherName: '{{area}} · sous un autre nom',
    noMatch: 'Aucun résultat pour « {{query}} »',
    noMatchHint: 'Vérifiez l’orthographe ou essayez la ville la plus proche.',
  },
};
