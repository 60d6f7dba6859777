import type { AppLanguage } from '@cobbletale/domain';

const en = {
  tagline: 'Audio walks and museum guides',
  linkHint: 'If the button does not work, copy this link into your browser:',
  verify: {
    subject: 'Verify your e-mail for Cobbletale',
    heading: 'Welcome to Cobbletale',
    body: 'Confirm that this address is yours, and you can publish your own walks and guides.',
    action: 'Verify my e-mail',
    footnote: 'The link works once, for 24 hours. If you did not sign up, ignore this e-mail.',
  },
  reset: {
    subject: 'Reset your Cobbletale password',
    heading: 'Forgot your password?',
    body: 'Choose a new one and carry on where you left off.',
    action: 'Choose a new password',
    footnote:
      'The link works once, for one hour. If you did not ask for it, ignore this e-mail: your password stays as it is.',
  },
};

const es: typeof en = {
  tagline: 'Paseos con audio y guías de museos',
  linkHint: 'Si el botón no funciona, copia este enlace en tu navegador:',
  verify: {
    subject: 'Verifica tu correo en Cobbletale',
    heading: 'Te damos la bienvenida a Cobbletale',
    body: 'Confirma que esta dirección es tuya y podrás publicar tus propios paseos y guías.',
    action: 'Verificar mi correo',
    footnote:
      'El enlace sirve una sola vez y caduca en 24 horas. Si no te has registrado, ignora este correo.',
  },
  reset: {
    subject: 'Restablece tu contraseña de Cobbletale',
    heading: '¿Has olvidado tu contraseña?',
    body: 'Elige una nueva y continúa donde lo dejaste.',
    action: 'Elegir otra contraseña',
    footnote:
      'El enlace sirve una sola vez y caduca en una hora. Si no lo has pedido, ignora este correo: tu contraseña no cambia.',
  },
};

const fr: typeof en = {
  tagline: 'Balades audio et guides de musée',
  linkHint: 'Si le bouton ne fonctionne pas, copiez ce lien dans votre navigateur\u00A0:',
  verify: {
    subject: 'Vérifiez votre e-mail pour Cobbletale',
    heading: 'Bienvenue sur Cobbletale',
    body: 'Confirmez que cette adresse est la vôtre pour publier vos propres balades et guides.',
    action: 'Vérifier mon e-mail',
    footnote:
      'Le lien est à usage unique et valable 24\u00A0heures. Si vous n’avez pas créé de compte, ignorez cet e-mail.',
  },
  reset: {
    subject: 'Réinitialisez votre mot de passe Cobbletale',
    heading: 'Mot de passe oublié\u00A0?',
    body: 'Choisissez-en un nouveau et reprenez là où vous en étiez.',
    action: 'Choisir un mot de passe',
    footnote:
      'Le lien est à usage unique et valable une heure. Si vous ne l’avez pas demandé, ignorez cet e-mail\u00A0: votre mot de passe reste inchangé.',
  },
};

export const MAIL_TEXT: Record<AppLanguage, typeof en> = { en, es, fr };
