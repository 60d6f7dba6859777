import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  privacy: {
    title: 'Privacidad',
    intro:
      'Puedes explorar, descargar y escuchar sin cuenta. Cobbletale no muestra anuncios ni usa servicios externos de analítica.',
    sections: {
      linked: {
        title: 'Vinculado a ti',
        body: 'Si tienes cuenta, nuestro servidor guarda tu correo, nombre visible, foto, idioma, un identificador de cuenta y los hashes de tu contraseña y tus sesiones. También anota qué reseñas, experiencias, archivos subidos, favoritos, progreso, denuncias y solicitudes de institución son tuyos.\n\nLos demás ven tu nombre y tu foto junto a lo que publicas, que también lleva tu identificador de cuenta. Nunca ven tu correo. Si solicitas un perfil de institución, los moderadores ven el dominio de tu correo, lo que va tras la @. Solo usamos la dirección para iniciar sesión y enviarte enlaces de verificación y de contraseña y las decisiones de moderación.',
      },
      unlinked: {
        title: 'No vinculado a ti',
        body: 'Los audios, las fotos y sus direcciones web no llevan ningún identificador de usuario. Al subirlos se eliminan la posición, los datos de la cámara y las etiquetas de audio.\n\nLos diagnósticos son simples recuentos: experiencia iniciada, parada escuchada, experiencia terminada. Los creadores ven los totales. Un informe de fallo contiene el tipo de error, nombres de nuestro código, la versión de la app y la plataforma, y se guarda 90 días. Ninguno incluye identificadores de usuario o dispositivo, tu posición ni nada que escribas. Puedes desactivarlos en Cuenta.\n\nNuestro servidor también cuenta cuántas veces se abre la página web de cada parada. No usa cookies ni guarda nada del visitante.',
      },
      location: {
        title: 'Tu ubicación',
        body: 'La llegada a una parada se calcula en tu móvil. Para mostrar lo que hay cerca, las búsquedas envían tu posición o la zona del mapa a nuestro servidor, que no la guarda ni la registra. Sus registros tampoco contienen correos ni direcciones de red; para limitar abusos guarda sus hashes alrededor de una hora.\n\nEl mapa lo dibuja Google Maps, que recibe la zona mostrada y datos técnicos de tu móvil según la política de privacidad de Google.',
      },
      phone: {
        title: 'En tu móvil',
        body: 'Las descargas, los borradores, los ajustes, el progreso y lo pendiente de enviar se guardan en este móvil. Los favoritos y el progreso sin cuenta pasan a la siguiente cuenta que inicie sesión.',
      },
      deletion: {
        title: 'Borrar tus datos',
        body: 'Eliminar cuenta, en Cuenta, borra al instante tu perfil, foto, sesiones, reseñas, favoritos, progreso y borradores. Tú eliges si tus experiencias se eliminan o se retiran y se guardan sin tu nombre. Los archivos que ya no se usan salen de nuestro servidor al cabo de una semana, más o menos. Las copias descargadas siguen en los móviles de los oyentes.',
      },
    },
  },
  terms: {
    title: 'Condiciones de uso',
    intro:
      'Cobbletale es gratis para oyentes, creadores y museos. Al usarlo aceptas estas condiciones.',
    sections: {
      safety: {
        title: 'Camina con cuidado',
        body: 'Atiende al tráfico, respeta la propiedad privada y sigue las señales del lugar antes que las indicaciones de la app. Las experiencias son obra de sus creadores y no se revisan antes de publicarse, así que pueden tener errores o estar desactualizadas.',
      },
      content: {
        title: 'Lo que publicas',
        body: 'Tus grabaciones, fotos y textos siguen siendo tuyos. Al publicarlos permites que Cobbletale los guarde y los muestre, y que cualquiera los escuche, descargue y enlace. Puedes retirarlos o eliminarlos cuando quieras; las copias ya descargadas siguen funcionando.',
      },
      rules: {
        title: 'Normas de la comunidad',
        body: 'Publica solo lo que hayas creado o tengas permiso para usar. Nada engañoso, peligroso, de odio, insultante o explícito, ni spam. Reseña con honestidad, y nunca tu propio trabajo. Pide un perfil de institución solo si puedes hablar en su nombre.',
      },
      moderation: {
        title: 'Moderación',
        body: 'Cualquiera con sesión iniciada puede denunciar una experiencia o una reseña. Un moderador puede ocultar lo que incumpla las normas. Su autor ve que está oculto y por qué, y solo un moderador puede restaurarlo. El autor de una experiencia oculta puede corregirla y pedir otra revisión.',
      },
    },
  },
  credits: {
    title: 'Créditos',
    intro: 'Cobbletale se apoya en el trabajo de estos proyectos.',
    sources: {
      googleMaps: 'El mapa en los móviles. Datos del mapa © Google y sus proveedores.',
      openStreetMap:
        'Las calles de la vista previa en navegador. © colaboradores de OpenStreetMap, licencia ODbL.',
      geoNames:
        'Nombres y posiciones de ciudades en la búsqueda, indexados a partir de geonames.org. CC BY 4.0.',
      figtree: 'La tipografía. © The Figtree Project Authors, licencia SIL Open Font 1.1.',
      feather: 'Los iconos. © Cole Bemis, licencia MIT.',
    },
  },
};
