import type { playerWalk as english } from '../en/playerWalk';

export const playerWalk: typeof english = {
  walkToNamed: 'Ir ahora a {{title}}',
  imHere: 'Ya estoy aquí',
  nextStop: 'Siguiente parada',
  nextStopNamed: 'Siguiente: {{title}}',
  afterThisStory: 'Espera a que acabe esta historia',
  directionsFrom: 'Indicaciones de {{name}}',
  autoPlay: 'Reproducir al llegar',
  chime: 'Sonido al llegar',
  recentre: 'Mostrar el camino a la siguiente parada',
  showRoute: 'Mostrar toda la ruta',
  arrived: 'Has llegado',
  rightHere: 'Aquí mismo',
  behindYou: 'Quedó atrás',
  allHeard: 'Era la última parada',
  compass: {
    north: '{{distance}} al norte',
    northEast: '{{distance}} al noreste',
    east: '{{distance}} al este',
    southEast: '{{distance}} al sureste',
    south: '{{distance}} al sur',
    southWest: '{{distance}} al suroeste',
    west: '{{distance}} al oeste',
    northWest: '{{distance}} al noroeste',
  },
  signal: {
    accuracy: '{{title}} · margen de {{distance}}',
    allow: 'Permitir ubicación',
    resume: 'Reanudar',
    good: {
      title: 'Buen GPS',
      advice: 'Cada historia estará lista al llegar a su parada.',
    },
    searching: {
      title: 'Buscándote…',
      advice: 'Al aire libre tarda unos segundos.',
    },
    weak: {
      title: 'GPS débil',
      advice: 'Aléjate de los edificios altos o toca «Ya estoy aquí».',
    },
    lost: {
      title: 'Sin señal GPS',
      advice: 'Sal a cielo abierto o toca «Ya estoy aquí» en la parada.',
    },
    services_off: {
      title: 'Ubicación desactivada',
      advice: 'Actívala en Ajustes o toca «Ya estoy aquí» en cada parada.',
    },
    approximate: {
      title: 'Solo ubicación aproximada',
      advice: 'Activa la ubicación exacta en Ajustes o toca «Ya estoy aquí» en cada parada.',
    },
    denied: {
      title: 'Ubicación no permitida',
      advice: 'Permítela en Ajustes o toca «Ya estoy aquí» en cada parada.',
    },
    undetermined: {
      title: 'Ubicación sin compartir',
      advice: 'Compártela para oír cada historia al llegar o toca «Ya estoy aquí».',
    },
    suspended: {
      title: 'Paseo en pausa',
      advice: 'La ubicación se detuvo tras una hora sin actividad para ahorrar batería.',
    },
  },
  alerts: {
    channelName: 'Llegadas durante un paseo',
    arrived: 'Has llegado a {{title}}',
    passed: 'Has pasado {{title}}. ¿La escuchas?',
    trackingBody: 'Siguiendo tu posición para reproducir cada parada',
    suspendedTitle: 'Tu paseo está en pausa',
    suspendedBody: 'La ubicación se detuvo para ahorrar batería. Reanuda {{title}} cuando quieras.',
  },
  firstStart: {
    title: 'Al llegar a una parada',
    body: 'Guarda el teléfono y camina. Sonará y vibrará en cada parada. Puedes cambiarlo cuando quieras.',
    automatic: 'Reproducir automáticamente',
    ask: 'Preguntarme',
  },
};
