import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  channel: 'Novedades y recordatorios',
  open: 'Abrir',
  on: 'Sí',
  off: 'No',
  blocked: {
    title: 'Las notificaciones no están permitidas',
    body: 'Tu móvil no mostrará ninguna hasta que las permitas.',
  },
  switches: {
    notifyOnArrival: {
      label: 'Al llegar a una parada',
      hint: 'Un aviso cuando llevas el móvil en el bolsillo',
    },
    notifyOnDownloadUpdate: {
      label: 'Novedades en descargas',
      hint: 'Cuando algo que descargaste tiene una versión nueva',
    },
    notifyOnUnfinishedWalk: {
      label: 'Rutas sin terminar',
      hint: 'Un solo recordatorio, un día después',
    },
  },
  download_update: {
    title: 'Una descarga tiene novedades',
    body: 'Hay una versión nueva de «{{title}}».',
  },
  unfinished_walk: {
    title: 'Termina tu ruta',
    body: '«{{title}}» te espera donde lo dejaste.',
  },
};
