import type { account as english } from '../en/account';

export const account: typeof english = {
  guest: {
    title: 'Estás escuchando sin cuenta',
    body: 'Inicia sesión para escribir reseñas, publicar tus rutas y tener tus favoritos en cualquier móvil.',
  },
  sections: {
    settings: 'Ajustes',
    museums: 'Para museos',
    about: 'Privacidad e información',
    account: 'Tu cuenta',
  },
  version: 'Cobbletale {{version}}',
  autoPlay: 'Reproducir al llegar',
  followDevice: 'Igual que el móvil',
  language: 'Idioma',
  units: {
    title: 'Distancias',
    metric: 'Kilómetros',
    imperial: 'Millas',
  },
  diagnostics: {
    label: 'Enviar diagnósticos anónimos',
    hint: 'Solo fallos y número de escuchas',
  },
  permissions: {
    title: 'Permisos',
    intro:
      'Todos son opcionales. Siempre puedes elegir las paradas a mano e importar audio en vez de grabar.',
    allow: 'Permitir',
    allowNamed: 'Permitir: {{name}}',
    names: {
      location: 'Ubicación',
      microphone: 'Micrófono',
      notifications: 'Notificaciones',
    },
    purposes: {
      location: 'Encuentra lo que tienes cerca y te ofrece cada historia al llegar.',
      microphone: 'Graba tu voz cuando creas una parada.',
      notifications: 'Te avisa al llegar a una parada si la pantalla está apagada.',
    },
    states: {
      granted: 'Permitido',
      undetermined: 'Aún sin permitir',
      denied: 'No permitido',
      approximate: 'Solo aproximada: las paradas necesitan la ubicación exacta',
      services_off: 'Desactivada en este móvil',
    },
  },
  profile: {
    title: 'Perfil',
    edit: 'Editar perfil',
    addPhoto: 'Añadir foto',
    changePhoto: 'Cambiar foto',
    removePhoto: 'Quitar foto',
    emailHint: 'Tu correo nunca se muestra a nadie.',
    saved: 'Perfil guardado',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    body: 'Las descargas se quedan en este móvil. Tus borradores, tu progreso y lo que falte por enviar volverán cuando inicies sesión aquí.',
  },
  deletion: {
    title: 'Eliminar cuenta',
    warning: 'No se puede deshacer',
    warningBody:
      'Se borran tu perfil, foto, reseñas, favoritos, progreso y borradores, y se cierran todas tus sesiones.',
    question: 'Experiencias que publicaste',
    choiceRequired: 'Elige qué pasa con tus experiencias.',
    choices: {
      delete: 'Eliminarlas',
      unpublish: 'Retirarlas',
    },
    choiceHints: {
      delete: 'Con su audio y sus fotos.',
      unpublish: 'Salen de Explorar y se guardan sin tu nombre.',
    },
    downloadsNote: 'Lo ya descargado sigue funcionando.',
    action: 'Eliminar mi cuenta',
    done: 'Tu cuenta se ha eliminado',
  },
  emailChange: {
    title: 'Corregir tu correo',
    hint: 'Aún sin verificar. Toca para corregir un error.',
    intro: 'Enviaremos un enlace nuevo a esta dirección. Los anteriores dejarán de funcionar.',
    action: 'Guardar y enviar enlace',
  },
  institution: {
    title: 'Institución',
    request: 'Solicitar un perfil de institución',
    requestHint: 'Crea audioguías oficiales gratis',
    intro:
      '¿Trabajas en un museo o una exposición? Cuando un moderador lo verifique, tus guías podrán llevar su nombre y la insignia Oficial, sin coste.',
    name: 'Nombre de la institución',
    city: 'Ciudad',
    evidence: 'Web, o cómo comprobarlo',
    evidenceHint:
      'Por ejemplo, la página del equipo o el teléfono de recepción. Los moderadores también ven el dominio de tu correo, nunca la dirección.',
    kind: 'Tipo',
    kinds: {
      museum: 'Museo',
      exhibition: 'Exposición',
    },
    send: 'Enviar solicitud',
    createGuide: 'Crear una guía',
    states: {
      waiting: 'Pendiente de un moderador',
      verified: 'Verificada',
      declined: 'Solicitud rechazada',
    },
    stateBodies: {
      waiting:
        'La decisión aparecerá aquí. Mientras tanto puedes crear tu guía y marcarla como Oficial después.',
      verified:
        'Activa Oficial en los Detalles de una guía y publícala. También sirve para las anteriores. Los oyentes verán el nombre de tu institución.',
      declined: 'Un moderador no pudo verificarla. Añade cómo comprobarlo y vuelve a pedirlo.',
    },
  },
  unsaved: {
    title: '¿Salir sin terminar?',
    body: 'Se perderá lo que has introducido aquí.',
    leave: 'Salir',
    stay: 'Seguir editando',
  },
  crash: {
    title: 'Algo ha fallado',
    body: 'Esta pantalla dejó de funcionar. Tu progreso, tus descargas y tus borradores siguen en este móvil.',
  },
};
