import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  fields: {
    displayName: 'Nombre visible',
    displayNameHint: 'Aparece en tus reseñas y experiencias.',
    email: 'Correo electrónico',
    password: 'Contraseña',
    newPassword: 'Nueva contraseña',
    passwordHint: 'Al menos {{minLength}} caracteres.',
    showPassword: 'Mostrar la contraseña',
    hidePassword: 'Ocultar la contraseña',
  },
  signIn: {
    action: 'Iniciar sesión',
    title: 'Tu cuenta',
    intro: 'Tus rutas, favoritos y reseñas, en cualquier móvil.',
  },
  signUp: {
    action: 'Crear cuenta',
    title: 'Únete a Cobbletale',
    intro: 'Reseña lo que escuchas y comparte tus propias rutas. Es gratis.',
    consent: 'Al crear una cuenta aceptas las condiciones de uso.',
  },
  expired: {
    title: 'Vuelve a entrar',
    body: 'Tu sesión ha terminado. Lo que escribiste se conserva.',
  },
  required: {
    title: 'Inicia sesión para continuar',
    body: 'Para esto hace falta una cuenta. Volverás aquí enseguida.',
  },
  linkSent: 'Para verificar tu correo, abre el enlace enviado a {{email}}',
  offline: 'Sin conexión. Conéctate para entrar o crear una cuenta.',
  continue: 'Continuar',
  invalidLink: {
    title: 'Este enlace ya no sirve',
    body: 'Ha caducado o ya se ha usado.',
    guestBody: 'Ha caducado o ya se ha usado. Inicia sesión para pedir uno nuevo.',
  },
  banner: {
    title: 'Verifica tu correo',
    body: 'Para empezar a publicar, abre el enlace enviado a {{email}}',
    wrongAddress: '¿Correo erróneo?',
    resend: 'Reenviar',
  },
  verify: {
    title: 'Verificación',
    pending: 'Verificando tu correo…',
    done: 'Tu correo está verificado',
    doneBody: 'Ya puedes publicar tus propias rutas y guías.',
  },
  forgot: {
    link: '¿Olvidaste tu contraseña?',
    title: 'Contraseña olvidada',
    intro: 'Escribe tu correo y te enviaremos un enlace para elegir otra contraseña.',
    action: 'Enviar el enlace',
    sent: 'Revisa tu correo',
    sentBody:
      'Si {{email}} tiene una cuenta, el enlace va de camino. Sirve una vez, durante una hora.',
    tryAgain: '¿No llega? Inténtalo de nuevo',
  },
  reset: {
    title: 'Cambiar contraseña',
    intro: 'Elige una contraseña nueva. Se cerrará la sesión en los demás dispositivos.',
    action: 'Guardar y entrar',
    done: 'Contraseña cambiada. Has iniciado sesión.',
  },
  requestNewLink: 'Enviar otro enlace',
};
