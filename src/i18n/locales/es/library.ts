import type { library as english } from '../en/library';

export const library: typeof english = {
  tabs: {
    downloaded: 'Descargas',
    favourites: 'Favoritos',
    progress: 'En curso',
    creations: 'Mis creaciones',
  },
  itemCount_one: '{{count, number}} elemento',
  itemCount_other: '{{count, number}} elementos',
  withdrawn: 'Ya no está disponible',
  downloaded: {
    heading: 'En este teléfono',
    emptyTitle: 'Aún no hay descargas',
    emptyBody:
      'Descarga una ruta o una guía de museo con wifi y escúchala donde sea, sin cobertura.',
  },
  favourites: {
    heading: 'Para más tarde',
    emptyTitle: 'Aún no hay favoritos',
    emptyBody: 'Toca el corazón de una experiencia para guardarla aquí.',
    action: 'Favorito',
    remove: 'Quitar {{title}} de favoritos',
    removed: 'Quitada de favoritos',
    undo: 'Deshacer',
  },
  progress: {
    heading: 'Donde lo dejaste',
    emptyTitle: 'Nada en curso',
    emptyBody:
      'Empieza una experiencia y para cuando quieras. Te espera aquí, en el mismo segundo.',
    continue: 'Continuar',
    stop: 'Parada {{number}}',
    heard: '{{heardCount, number}} de {{stopCount, number}} paradas escuchadas',
  },
  status: {
    ready: 'Lista sin conexión',
    withdrawn: 'Retirada · aún funciona',
    outdated: 'Versión antigua',
    queued: 'En cola',
    waitingForConnection: 'Esperando conexión',
    interrupted: 'Interrumpida · se guarda lo descargado',
    disk_full: 'No hay espacio en el teléfono',
    cancelled: 'Faltan algunos archivos',
    unavailable: 'Incompleta y ya no disponible',
    received: '{{received}} de {{total}}',
    downloading: 'Descargando · {{received}} de {{total}}',
  },
  actions: {
    download: 'Descargar',
    downloaded: 'Descargada',
    waiting: 'En espera',
    update: 'Actualizar',
    updateHint: 'Solo descarga lo que cambió. Tu progreso se conserva.',
    cancel: 'Cancelar descarga',
    options: 'Opciones de {{title}}',
    remove: 'Eliminar descarga',
    removeHint: 'Libera espacio. Tu progreso se conserva.',
    removeWithdrawnHint: 'Se ha retirado, así que no podrás volver a descargarla.',
  },
  diskFull: 'No hay espacio para «{{title}}». Libera {{size}} en el teléfono y toca Reintentar.',
  refused: {
    review: 'Tu reseña no se guardó. {{reason}}',
    favourite: 'Un favorito no se guardó en tu cuenta. {{reason}}',
    progress: 'Tu progreso solo se guardó en este teléfono. {{reason}}',
  },
};
