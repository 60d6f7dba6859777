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
    itemGroup: 'Qué imprimir',
    labels: {
      title: 'Cartelas',
      description:
        'Los visitantes escanean el código de una parada y la escuchan sin instalar nada.',
    },
    poster: {
      title: 'Póster de entrada',
      description: 'Tu portada, un código QR grande y cómo escuchar.',
    },
    booklet: {
      title: 'Folleto en letra grande',
      description: 'Todas las transcripciones a 18 puntos, para quien prefiere leer.',
    },
    labelSize: 'Tamaño',
    dimensions: '{{widthMm}}×{{heightMm}} mm',
    scopes: { all: 'Todas', changed: 'Cambiadas', chosen: 'Elegir' },
    scopeHints: {
      all: 'Imprime al 100 % y corta por las líneas discontinuas.',
      changed: 'Las últimas cartelas que han cambiado.',
      chosen: 'Marca las cartelas que quieres imprimir.',
    },
    noChanges: 'No ha cambiado ninguna cartela. Usa Elegir para reimprimir una.',
    labelCount_one: '{{count, number}} cartela',
    labelCount_other: '{{count, number}} cartelas',
    sheetCount_one: '{{labels}} en {{count, number}} hoja',
    sheetCount_other: '{{labels}} en {{count, number}} hojas',
    nothingToPrint: 'No hay cartelas que imprimir',
    changes: {
      added: 'Parada nueva',
      renamed: 'Tiene un título nuevo',
      renumbered: 'Sustituye a la cartela {{number}}',
      removed: 'Retira esta cartela',
      removedTitle: 'Parada eliminada',
    },
    missingTranscripts_one: '{{count, number}} de {{total, number}} paradas no tiene transcripción',
    missingTranscripts_other:
      '{{count, number}} de {{total, number}} paradas no tienen transcripción',
    missingTranscriptsBody: 'Sin ella, solo se imprimen el título y el código.',
    addTranscripts: 'Añadir transcripciones',
    pendingChanges: 'Cambios sin publicar',
    pendingChangesBody: 'El kit imprime la versión publicada.',
    reviewChanges: 'Revisar y publicar',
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
    renamed: 'Cambia de título: reimprímela',
    removed: 'Eliminada: retírala',
    others: 'También estos números: {{numbers}}',
    confirm: 'Publicar de todos modos',
    cancel: 'Seguir editando',
  },
};
