import { LIMITS, type AppLanguage } from '@cobbletale/domain';

const { min, max } = LIMITS.password;

const en = {
  openApp: 'Open Cobbletale',
  continueInApp: 'Continue in the app',
  passwordLabel: 'New password',
  passwordHint: `Use ${min} to ${max} characters.`,
  submit: { verify: 'Verify my e-mail', reset: 'Save password' },
  notices: {
    verify: {
      heading: 'Verify your e-mail',
      body: 'One tap confirms that this address is yours. Then you can publish your own walks and guides.',
    },
    verified: {
      heading: 'Your e-mail is verified',
      body: 'You are ready to publish. You can close this page and go back to the app.',
    },
    verifyExpired: {
      heading: 'This link no longer works',
      body: 'It has expired or was already used. If the app still asks you to verify, send a new link from Account.',
    },
    reset: {
      heading: 'Choose a new password',
      body: 'Saving it signs you out on all your devices.',
    },
    passwordChanged: {
      heading: 'Your password is changed',
      body: 'Sign in with it in the app and carry on where you left off.',
    },
    resetExpired: {
      heading: 'This link no longer works',
      body: 'It has expired or was already used. Ask for a new one on the app’s sign-in screen.',
    },
    failed: {
      heading: 'That did not go through',
      body: 'Wait a few minutes, then open the link in your e-mail again.',
    },
  },
};

const es: typeof en = {
  openApp: 'Abrir Cobbletale',
  continueInApp: 'Continuar en la app',
  passwordLabel: 'Nueva contraseña',
  passwordHint: `Usa entre ${min} y ${max} caracteres.`,
  submit: { verify: 'Verificar mi correo', reset: 'Guardar contraseña' },
  notices: {
    verify: {
      heading: 'Verifica tu correo',
      body: 'Con un toque confirmas que esta dirección es tuya. Después podrás publicar tus propios paseos y guías.',
    },
    verified: {
      heading: 'Tu correo está verificado',
      body: 'Ya puedes publicar. Cierra esta página y vuelve a la app.',
    },
    verifyExpired: {
      heading: 'Este enlace ya no funciona',
      body: 'Ha caducado o ya se ha usado. Si la app aún te pide verificar tu correo, envía otro enlace desde Cuenta.',
    },
    reset: {
      heading: 'Elige una nueva contraseña',
      body: 'Al guardarla, se cerrará tu sesión en todos tus dispositivos.',
    },
    passwordChanged: {
      heading: 'Has cambiado tu contraseña',
      body: 'Inicia sesión con ella en la app y continúa donde lo dejaste.',
    },
    resetExpired: {
      heading: 'Este enlace ya no funciona',
      body: 'Ha caducado o ya se ha usado. Pide otro en la pantalla de inicio de sesión de la app.',
    },
    failed: {
      heading: 'No se ha podido completar',
      body: 'Espera unos minutos y vuelve a abrir el enlace de tu correo.',
    },
  },
};

const fr: typeof en = {
  openApp: 'Ouvrir Cobbletale',
  continueInApp: 'Continuer dans l’application',
  passwordLabel: 'Nouveau mot de passe',
  passwordHint: `Utilisez entre ${min} et ${max} caractères.`,
  submit: { verify: 'Vérifier mon e-mail', reset: 'Enregistrer le mot de passe' },
  notices: {
    verify: {
      heading: 'Vérifiez votre e-mail',
      body: 'Confirmez d’un geste que cette adresse est la vôtre. Vous pourrez ensuite publier vos propres balades et guides.',
    },
    verified: {
      heading: 'Votre e-mail est vérifié',
      body: 'Vous pouvez maintenant publier. Fermez cette page et revenez à l’application.',
    },
    verifyExpired: {
      heading: 'Ce lien ne fonctionne plus',
      body: 'Il a expiré ou a déjà servi. Si l’application vous demande encore une vérification, envoyez un nouveau lien depuis Compte.',
    },
    reset: {
      heading: 'Choisissez un nouveau mot de passe',
      body: 'L’enregistrer vous déconnecte de tous vos appareils.',
    },
    passwordChanged: {
      heading: 'Votre mot de passe est modifié',
      body: 'Connectez-vous dans l’application et reprenez là où vous en étiez.',
    },
    resetExpired: {
      heading: 'Ce lien ne fonctionne plus',
      body: 'Il a expiré ou a déjà servi. Demandez-en un autre sur l’écran de connexion de l’application.',
    },
    failed: {
      heading: 'L’opération n’a pas abouti',
      body: 'Patientez quelques minutes, puis rouvrez le lien reçu par e-mail.',
    },
  },
};

export type NoticeName = keyof typeof en.notices;

export const PAGE_TEXT: Record<AppLanguage, typeof en> = { en, es, fr };
