import type { counts as english } from '../en/counts';

export const counts: typeof english = {
  title: 'Escuchas',
  value: '{{value, number}}',
  inBrowser: 'Desde cartelas y enlaces',
  opened_one: 'página de parada abierta',
  opened_other: 'páginas de parada abiertas',
  inApp: 'En la app',
  started_one: 'visita',
  started_other: 'visitas',
  heard_one: 'escucha',
  heard_other: 'escuchas',
  finished_one: 'terminada',
  finished_other: 'terminadas',
  privacy: 'Los recuentos son anónimos. Los de la app no incluyen a quienes los han desactivado.',
  byStop: 'Parada a parada',
  breakdown: '{{openedCount, number}} en el navegador, {{heardCount, number}} en la app',
  emptyTitle: 'Aún no hay oyentes',
  emptyBody:
    'Los recuentos aparecerán cuando alguien escanee una cartela, abra el enlace de una parada o escuche en la app.',
};
