import type { counts as english } from '../en/counts';

export const counts: typeof english = {
  title: 'Écoutes',
  value: '{{value, number}}',
  inBrowser: 'Depuis les cartels et les liens',
  opened_one: 'page d’étape ouverte',
  opened_other: 'pages d’étape ouvertes',
  inApp: 'Dans l’app',
  started_one: 'visite',
  started_other: 'visites',
  heard_one: 'écoute',
  heard_other: 'écoutes',
  finished_one: 'terminée',
  finished_other: 'terminées',
  privacy:
    'Ces chiffres sont anonymes. Ceux de l’app excluent les auditeurs qui les ont désactivés.',
  byStop: 'Étape par étape',
  breakdown: '{{openedCount, number}} sur le web, {{heardCount, number}} dans l’app',
  emptyTitle: 'Pas encore d’auditeurs',
  emptyBody:
    'Les chiffres apparaîtront dès que quelqu’un scannera un cartel, ouvrira le lien d’une étape ou écoutera dans l’app.',
};
