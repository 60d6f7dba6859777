import type { DemoExperience, DemoStop } from '../demoTypes';
import { navigationMuseum } from './navigationMuseum';
import { createReview } from './reviewers';

const compass: DemoStop = {
  id: 'b1fe7fc7-38d2-4552-bfd7-8036214724be',
  number: 1,
  title: 'La bussola',
  directions: 'Deck Gallery, piano terra. La prima vetrina a sinistra.',
  audioFile: 'piccoli-navigatori/compass.m4a',
  text: `Benvenuti a bordo, marinai! Siamo in mezzo al mare, ed è buio. Da che parte si torna a casa?

Ce lo dice la bussola. Sotto quella stella colorata si nasconde una calamita, che cerca sempre il nord. La stella si chiama rosa dei venti. Riuscite a trovare il piccolo giglio? Il nord è proprio lì. La nave gira, le onde la scuotono, ma il giglio non cambia mai idea.

Adesso cercate una clessidra, e premete il numero quattro.`,
  photos: [
    {
      file: 'navigation-museum/compass.webp',
      caption: 'Una bussola di bordo nella sua cassetta di legno',
    },
    { file: 'navigation-museum/compass-north.webp', caption: 'Il giglio indica il nord' },
  ],
  callouts: [{ kind: 'look_for', text: 'Contate le punte della rosa dei venti. Sono trentadue!' }],
  quiz: {
    question: 'Che cosa si nasconde sotto la rosa dei venti?',
    options: ['Una molla', 'Una calamita', 'Una moneta'],
    answerIndex: 1,
    explanation: 'La calamita si allinea con il campo magnetico della Terra.',
  },
};

const chipLog: DemoStop = {
  id: '02ba9ffa-5d3e-4866-8ed3-9c37993ff1ea',
  number: 4,
  title: 'I nodi e la clessidra',
  directions: 'Deck Gallery, piano terra. La vetrina lunga sotto la finestra.',
  audioFile: 'piccoli-navigatori/chip-log.m4a',
  text: `Quanto corre la nostra nave? Per scoprirlo bastano un pezzo di legno, una corda piena di nodi, e una clessidra.

Un marinaio butta il legno in mare. Un altro gira la clessidra. La corda scappa tra le dita. Un nodo, due nodi, tre nodi. La sabbia è finita! La nave viaggia a tre nodi. Ancora oggi si dice così, perfino sugli aeroplani.

Ora salite fino in cima alle scale, e premete trecento cinque.`,
  photos: [
    {
      file: 'navigation-museum/chip-log.webp',
      caption: 'La clessidra, il rullo e la tavoletta di legno',
    },
  ],
  callouts: [
    {
      kind: 'fun_fact',
      text: 'Tre nodi sono circa cinque chilometri e mezzo all’ora: come una bella camminata.',
    },
  ],
  quiz: {
    question: 'Come si misura la velocità di una nave?',
    options: ['In onde', 'In passi', 'In nodi'],
    answerIndex: 2,
    explanation: 'Un nodo è un miglio marino all’ora.',
  },
};

const fresnelLens: DemoStop = {
  id: '9e7826be-5b68-4bca-be1f-afea1fe856ab',
  number: 305,
  title: 'L’occhio del faro',
  directions: 'Lantern Room, ultimo piano. Prendete la scala a chiocciola o l’ascensore.',
  audioFile: 'piccoli-navigatori/lens.m4a',
  text: `Sembra un alveare di vetro, vero? È la lente di un faro. Dentro, una volta, bruciava soltanto una fiamma, accesa ogni sera dal guardiano.

Ogni anello di vetro cattura un raggio di luce, e lo manda dritto verso il mare. Tutti insieme, i raggi arrivano a più di trenta chilometri. E ogni faro lampeggia a modo suo, per dire alle navi il proprio nome.

Terra, terra! Bravi, marinai. Avete riportato la nave a casa.`,
  photos: [
    { file: 'navigation-museum/lens.webp', caption: 'Anelli di vetro in una gabbia di ottone' },
  ],
  callouts: [
    {
      kind: 'history',
      text: 'La Lanterna di Genova è il faro più alto d’Italia. La torre di oggi è del 1543.',
    },
  ],
  quiz: {
    question: 'Perché ogni faro lampeggia a modo suo?',
    options: ['Per farsi riconoscere', 'Per svegliare i pesci'],
    answerIndex: 0,
    explanation: 'Contando i lampi, i marinai capiscono quale faro hanno davanti.',
  },
};

export const piccoliNavigatori: DemoExperience = {
  id: '5589efa3-3aca-4903-9206-1bc3c2b2fa9e',
  slug: 'piccoli-navigatori',
  type: 'museum_guide',
  title: 'Piccoli navigatori',
  description: `Una piccola caccia al tesoro nel museo, per marinai dai cinque anni in su. Trovate tre oggetti, digitate il numero sul cartellino e riportate la nave a casa.

Ogni storia dura circa mezzo minuto e finisce con una domanda per tutta la famiglia.`,
  language: 'it',
  city: navigationMuseum.city,
  venue: navigationMuseum.venue,
  coverFile: 'piccoli-navigatori/cover.webp',
  creator: navigationMuseum.creator,
  exclusive: false,
  narrator: 'lp',
  stops: [compass, chipLog, fresnelLens],
  reviews: [
    createReview(
      'Giulia Conti',
      5,
      21,
      'Che sorpresa trovare una guida in italiano! Mio figlio ha gridato «Terra, terra!» per tutto il pomeriggio.',
    ),
  ],
};
