import type { moderation as english } from '../en/moderation';

export const moderation: typeof english = {
  title: 'Moderación',
  reasons: {
    wrong: 'Erróneo o engañoso',
    offensive: 'Ofensivo',
    copyright: 'Derechos de autor',
    other: 'Otro motivo',
  },
  reasonHints: {
    wrong: 'Datos falsos o indicaciones peligrosas',
    offensive: 'Odio, insultos o contenido explícito',
    copyright: 'Usa la obra de alguien sin permiso',
    other: 'Spam u otra infracción de las normas',
  },
  targets: {
    experience: 'Experiencia',
    review: 'Reseña',
  },
  report: {
    action: 'Denunciar',
    question: {
      experience: '¿Qué pasa con esta experiencia?',
      review: '¿Qué pasa con esta reseña?',
    },
    reasonRequired: 'Elige un motivo.',
    note: 'Detalles (opcional)',
    noteHint: 'El autor no sabrá quién lo denunció.',
    send: 'Enviar denuncia',
    sent: 'Gracias. Un moderador lo revisará.',
  },
  queues: {
    open: 'Abiertas',
    hidden: 'Oculto',
    institutions: 'Instituciones',
  },
  queueLinks: {
    open: 'Denuncias abiertas',
    hidden: 'Contenido oculto',
    institutions: 'Solicitudes de instituciones',
  },
  emptyTitles: {
    open: 'No hay denuncias abiertas',
    hidden: 'No hay nada oculto',
    institutions: 'No hay solicitudes pendientes',
  },
  emptyBodies: {
    open: 'Aquí aparecerá lo que denuncien los oyentes.',
    hidden: 'Lo que se oculte aparece aquí y se puede restaurar.',
    institutions: 'Aquí aparecerán los museos y exposiciones que pidan un perfil.',
  },
  refresh: 'Volver a comprobar',
  reportCount_one: '{{count, number}} denuncia',
  reportCount_other: '{{count, number}} denuncias',
  showMoreReports: 'Ver denuncias anteriores',
  byAuthor: 'De {{name}}',
  deletedAccount: 'una cuenta eliminada',
  openExperience: 'Abrir {{title}}',
  lastAction: 'Última decisión de {{name}}, {{timeAgo}}',
  actions: {
    hide: 'Ocultar',
    dismiss: 'Descartar',
    restore: 'Restaurar',
    verify: 'Verificar',
    decline: 'Rechazar',
  },
  outcomes: {
    hide: 'Oculto para los oyentes',
    dismiss: 'Denuncia descartada',
    restore: 'Restaurado. Vuelve a ser público, salvo que su autor lo retirara.',
    verify: 'Institución verificada',
    decline: 'Solicitud rechazada',
  },
  request: {
    requestedBy: 'Solicitud de {{name}}, {{timeAgo}}',
    confirmTitle: '¿Verificar esta institución?',
    confirmBody:
      '{{requester}} publicará guías oficiales en nombre de {{institution}}. No se puede deshacer.',
  },
  tools: {
    title: 'Herramientas de moderación',
    exclusiveHint: 'Muestra la insignia Exclusivo',
    hide: 'Ocultar esta experiencia',
    hideHint: 'Desaparece de Explorar y su autor ve el motivo.',
    restoreHint: 'Restáurala desde Contenido oculto',
  },
  staffOnly: 'Solo para moderadores',
};
