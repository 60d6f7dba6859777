import type { map as english } from '../en/map';

export const map: typeof english = {
  yourPosition: 'Tu posición',
  scale: 'Escala del mapa: {{distance}}',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  locateMe: 'Mostrar mi posición',
  locationDenied: 'Permite la ubicación para ver qué hay cerca.',
  locationOff: 'La ubicación está desactivada en este teléfono.',
  noPosition: 'Aún no te encontramos. Prueba al aire libre.',
  cluster: '{{total, number}} experiencias',
  thousands: '{{value, number}}k',
  sharedStart: '{{total, number}} experiencias empiezan aquí',
  emptyArea: 'Nada empieza en esta zona',
  noMatchInArea: 'Sin resultados en esta zona',
  noDownloadInArea: 'No hay descargas en esta zona',
  showNearest: 'Ver la más cercana',
  places: {
    search: 'Busca una ciudad o un lugar',
    nearby: 'En esta zona',
    heading: 'Lugares',
    otherName: '{{area}} · por otro nombre',
    noMatch: 'No encontramos «{{query}}»',
    noMatchHint: 'Revisa la ortografía o prueba con la ciudad más cercana.',
  },
};
