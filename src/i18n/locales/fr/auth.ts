import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  fields: {
    displayName: 'Nom affiché',
    displayNameHint: 'Il accompagne vos avis et vos visites.',
    email: 'E-mail',
    password: 'Mot de passe',
    newPassword: 'Nouveau mot de passe',
    passwordHint: 'Au moins {{minLength}} caractères.',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
  },
  signIn: {
    action: 'Se connecter',
    title: 'Votre compte',
    intro: 'Vos parcours, favoris et avis, sur tous vos téléphones.',
  },
  signUp: {
    action: 'Créer un compte',
    title: 'Rejoignez-nous',
    intro: 'Donnez votre avis et partagez vos propres parcours. C’est gratuit.',
    consent: 'En créant un compte, vous acceptez les conditions d’utilisation.',
  },
  expired: {
    title: 'Reconnectez-vous',
    body: 'Votre session a pris fin. Ce que vous avez saisi est conservé.',
  },
  required: {
    title: 'Connectez-vous pour continuer',
    body: 'Un compte est nécessaire. Vous reviendrez ici aussitôt.',
  },
  linkSent: 'Pour vérifier votre e-mail, ouvrez le lien envoyé à {{email}}',
  offline: 'Vous êtes hors ligne. Il faut du réseau pour continuer.',
  continue: 'Continuer',
  invalidLink: {
    title: 'Ce lien n’est plus valable',
    body: 'Il a expiré ou a déjà servi.',
    guestBody: 'Il a expiré ou a déjà servi. Pour en recevoir un nouveau, connectez-vous.',
  },
  banner: {
    title: 'Vérifiez votre e-mail',
    body: 'Pour publier, ouvrez le lien envoyé à {{email}}',
    wrongAddress: 'Adresse erronée ?',
    resend: 'Renvoyer',
  },
  verify: {
    title: 'Vérification',
    pending: 'Vérification de votre e-mail…',
    done: 'Votre e-mail est vérifié',
    doneBody: 'Vous pouvez maintenant publier vos parcours et vos guides.',
  },
  forgot: {
    link: 'Mot de passe oublié ?',
    title: 'Mot de passe oublié',
    intro:
      'Saisissez votre e-mail : nous vous enverrons un lien pour choisir un nouveau mot de passe.',
    action: 'Envoyer le lien',
    sent: 'Consultez vos e-mails',
    sentBody:
      'Si un compte existe pour {{email}}, un lien est en route. Il sert une fois, pendant une heure.',
    tryAgain: 'Rien reçu ? Réessayer',
  },
  reset: {
    title: 'Changer le mot de passe',
    intro: 'Choisissez un nouveau mot de passe. Vos autres appareils seront déconnectés.',
    action: 'Enregistrer et continuer',
    done: 'Mot de passe modifié. Votre session est ouverte.',
  },
  requestNewLink: 'Envoyer un nouveau lien',
};
