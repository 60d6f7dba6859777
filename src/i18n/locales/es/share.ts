import type { share as english } from '../en/share';

export const share: typeof english = {
  action: 'Compartir',
  message: 'Escucha «{{title}}» en Cobbletale',
  failed: 'No se ha podido compartir. Inténtalo de nuevo.',
  link: {
    noStop: 'No hay parada {{number}}',
    removedStop: 'Esa parada ya no forma parte de esta experiencia',
  },
  print: {
    title: 'Kit de impresión',
    introduction:
      'Los visitantes escanean un código y escuchan en su navegador, sin instalar nada.',
    itemGroup: 'Qué imprimir',
    labels: {
      title: 'Cartelas de parada',
      description_one: 'Número, título y código QR de cada parada, en {{count, number}} hoja.',
      description_other: 'Número, título y código QR de cada parada, en {{count, number}} hojas.',
    },
    poster: {
      title: 'Póster de entrada',
      description: 'Tu portada, un código QR grande y cómo escuchar.',
    },
    booklet: {
      title: 'Folleto en letra grande',
      description: 'Todas las transcripciones a 18 puntos, para quien prefiere leer.',
    },
    paper: 'Papel',
    paperSizes: {
      a4: 'A4',
      letter: 'Carta',
    },
    action: 'Imprimir o enviar PDF',
    unpublishedTitle: 'Publícala primero',
    unpublishedBody:
      'Los códigos abren tu página pública, así que el kit necesita una experiencia tuya publicada.',
    openCreations: 'Mis creaciones',
  },
  staleLabels: {
    title_one: '{{count, number}} cartela impresa quedará mal',
    title_other: '{{count, number}} cartelas impresas quedarán mal',
    body: 'Si has colocado cartelas, cambia estas después de publicar. El kit de impresión tendrá las nuevas.',
    renumbered: 'Pasa a ser la {{number}}: reimprímela',
    removed: 'Eliminada: retírala',
    others: 'También estos números: {{numbers}}',
    confirm: 'Publicar de todos modos',
    cancel: 'Seguir editando',
  },
};
