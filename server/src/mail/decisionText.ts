import type { AppLanguage } from '@cobbletale/domain';

const en = {
  labels: {
    institution: 'Institution',
    experience: 'Experience',
    reason: 'Reason',
    note: 'From the moderator',
  },
  reasons: {
    wrong: 'Wrong or misleading information',
    offensive: 'Offensive content',
    copyright: 'Uses someone’s work without permission',
    other: 'Breaks the community’s rules',
  },
  verified: {
    subject: 'Your institution is verified on Cobbletale',
    heading: 'Your institution is verified',
    body: 'Your guides can now carry its name and the Official badge.',
    footnote: 'In the app, open a guide’s Details, turn on Official and publish it.',
  },
  declined: {
    subject: 'Your institution request on Cobbletale was declined',
    heading: 'We could not verify your institution',
    body: 'A moderator has declined your request. You can correct it and ask again.',
    footnote: 'In the app, open Account and tap your institution’s name.',
  },
  hidden: {
    subject: 'Your experience is hidden on Cobbletale',
    heading: 'Your experience is hidden',
    body: 'A moderator has looked at it and decided that it cannot be shown as it is. Its links and printed QR codes do not work while it is hidden.',
    footnote:
      'In the app, open Library, then My creations. Correct the experience and tap “Ask for another look”.',
  },
  restored: {
    subject: 'Your experience is restored on Cobbletale',
    heading: 'Your experience is restored',
    body: 'A moderator has restored it. Its links and printed QR codes work again, unless you have unpublished it.',
    footnote: 'You will find it in the app, in Library under My creations.',
  },
};

const es: typeof en = {
  labels: {
    institution: 'Institución',
    experience: 'Experiencia',
    reason: 'Motivo',
    note: 'Nota de moderación',
  },
  reasons: {
    wrong: 'Información errónea o engañosa',
    offensive: 'Contenido ofensivo',
    copyright: 'Usa la obra de alguien sin permiso',
    other: 'Incumple las normas de la comunidad',
  },
  verified: {
    subject: 'Tu institución está verificada en Cobbletale',
    heading: 'Tu institución está verificada',
    body: 'Tus guías ya pueden llevar su nombre y la insignia Oficial.',
    footnote: 'En la app, abre los Detalles de una guía, activa Oficial y publícala.',
  },
  declined: {
    subject: 'Tu solicitud de institución en Cobbletale se ha rechazado',
    heading: 'No hemos podido verificar tu institución',
    body: 'Un moderador ha rechazado tu solicitud. Puedes corregirla y volver a enviarla.',
    footnote: 'En la app, abre Cuenta y toca el nombre de tu institución.',
  },
  hidden: {
    subject: 'Tu experiencia está oculta en Cobbletale',
    heading: 'Tu experiencia está oculta',
    body: 'Un moderador la ha revisado y ha decidido que no puede mostrarse tal como está. Sus enlaces y códigos QR impresos no funcionan mientras esté oculta.',
    footnote:
      'En la app, abre Biblioteca y luego Creaciones. Corrige la experiencia y toca «Pedir otra revisión».',
  },
  restored: {
    subject: 'Tu experiencia se ha restaurado en Cobbletale',
    heading: 'Tu experiencia se ha restaurado',
    body: 'Un moderador la ha restaurado. Sus enlaces y códigos QR impresos vuelven a funcionar, salvo que la hayas retirado.',
    footnote: 'La encontrarás en la app, en Biblioteca, dentro de Creaciones.',
  },
};

const fr: typeof en = {
  labels: {
    institution: 'Institution',
    experience: 'Visite',
    reason: 'Motif',
    note: 'Message de la modération',
  },
  reasons: {
    wrong: 'Informations fausses ou trompeuses',
    offensive: 'Contenu offensant',
    copyright: 'Utilise une œuvre sans autorisation',
    other: 'Enfreint les règles de la communauté',
  },
  verified: {
    subject: 'Votre institution est validée sur Cobbletale',
    heading: 'Votre institution est validée',
    body: 'Vos guides peuvent désormais porter son nom et le badge Officiel.',
    footnote: 'Dans l’application, ouvrez les Détails d’un guide, activez Officiel et publiez-le.',
  },
  declined: {
    subject: 'Votre demande d’institution sur Cobbletale a été refusée',
    heading: 'Nous n’avons pas pu valider votre institution',
    body: 'Un modérateur a refusé votre demande. Vous pouvez la corriger et la renvoyer.',
    footnote: 'Dans l’application, ouvrez Compte et touchez le nom de votre institution.',
  },
  hidden: {
    subject: 'Votre visite est masquée sur Cobbletale',
    heading: 'Votre visite est masquée',
    body: 'Un modérateur l’a examinée et a décidé qu’elle ne pouvait pas être affichée en l’état. Ses liens et ses codes QR imprimés ne fonctionnent pas tant qu’elle est masquée.',
    footnote:
      'Dans l’application, ouvrez Collection, puis Créations. Corrigez la visite et touchez «\u00A0Demander un réexamen\u00A0».',
  },
  restored: {
    subject: 'Votre visite est rétablie sur Cobbletale',
    heading: 'Votre visite est rétablie',
    body: 'Un modérateur l’a rétablie. Ses liens et ses codes QR imprimés fonctionnent de nouveau, sauf si vous l’avez retirée.',
    footnote: 'Retrouvez-la dans l’application, sous Collection, puis Créations.',
  },
};

export const DECISION_TEXT: Record<AppLanguage, typeof en> = { en, es, fr };
