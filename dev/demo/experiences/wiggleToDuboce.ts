import type { DemoExperience } from '../demoTypes';
import { createReview } from './reviewers';

export const wiggleToDuboce: DemoExperience = {
  id: '82e3373c-1f63-42e2-831d-c41cefed8277',
  slug: 'wiggle-to-duboce',
  type: 'guided_tour',
  title: 'Downhill All the Way: The Wiggle',
  description:
    'San Francisco for people who dislike climbing. Roll down from Alamo Square through the Lower Haight, by way of an archbishop, a zigzag, a great many dogs and a tunnel to the sea.',
  language: 'en',
  city: 'San Francisco',
  coverFile: 'wiggle-to-duboce/cover.webp',
  creator: { displayName: 'Gus Lindqvist' },
  exclusive: false,
  narrator: 'rms',
  pronunciations: { Rolph: 'Rolf', theatre: 'theater' },
  stops: [
    {
      id: 'f7ce6d52-2fd6-4249-8f83-561a2783dd97',
      title: 'The Archbishop’s Mansion',
      position: { lat: 37.77739, lng: -122.43335 },
      triggerRadiusM: 30,
      directions: 'Start at the north-east corner of Alamo Square, at Fulton and Steiner.',
      audioFile: 'wiggle-to-duboce/mansion.mp3',
      text: [
        'While everyone else photographs the Painted Ladies, look the other way, across Fulton Street. That great block of a house, with the French roof, was built in 1904 for the city’s Catholic archbishop, Patrick Riordan. Two years later, it rode out the great earthquake. It has since been a home for working boys, and a rather grand hotel, with its rooms named after operas.',
        'From here it’s nearly all downhill. Cross the park to the middle of its south side, and go down Pierce Street for four blocks, to Haight.',
      ].join('\n\n'),
      photos: [
        { file: 'wiggle-to-duboce/mansion.webp', caption: 'A French roof on Fulton Street' },
      ],
      callouts: [
        {
          kind: 'look_for',
          text: 'The steep roof with windows in it is a mansard, named after a French architect of the 1600s.',
        },
      ],
      quiz: null,
    },
    {
      id: 'c8d5ca39-3952-49c0-83c8-6a51838e1940',
      title: 'The Wiggle',
      position: { lat: 37.77177, lng: -122.43386 },
      triggerRadiusM: 30,
      directions:
        'Cross the park to Hayes and Pierce, then walk four blocks down Pierce to Haight Street.',
      audioFile: 'wiggle-to-duboce/wiggle.mp3',
      text: [
        'Wait here a moment, and watch the bicycles. They all turn at the same corners: left, right, left, right, like ants on a trail. This is the Wiggle, the one nearly flat way from Market Street to Golden Gate Park. Nobody planned it. It follows the floor of an old valley between the hills, and people were walking this way long before there were any streets. The grid came later, so now the easy way is a zigzag.',
        'Keep going down Pierce, cross Waller, and walk straight into the park. Then bear left along the path.',
      ].join('\n\n'),
      photos: [
        {
          file: 'wiggle-to-duboce/wiggle.webp',
          caption: 'The evening ride home, one corner at a time',
        },
      ],
      callouts: [
        { kind: 'look_for', text: 'Green patches with white arrows mark each turn on the road.' },
      ],
      quiz: {
        question: 'Why do cyclists zigzag here?',
        options: ['To avoid the hills', 'To avoid a toll', 'To slow down'],
        answerIndex: 0,
        explanation: 'The Wiggle follows the lowest ground between the hills.',
      },
    },
    {
      id: 'ca9f1992-5009-488f-a94c-b745805e8778',
      title: 'Duboce Park',
      position: { lat: 37.76974, lng: -122.43265 },
      triggerRadiusM: 30,
      directions:
        'Continue down Pierce, cross Waller and enter the park. Bear left along the path.',
      audioFile: 'wiggle-to-duboce/dog-park.mp3',
      text: [
        'You have probably been greeted by a dog already. So this is the right place for a great moment in political theatre. In 1978, Supervisor Harvey Milk wanted a law to make owners clean up after their pets. He called the television cameras to this lawn, made his case, and then, as if by accident, stepped right in the evidence. He had come early, to put it there. The law passed.',
        'Watch your own step, and follow the path west, to the streetcar stop by the tunnel.',
      ].join('\n\n'),
      photos: [
        { file: 'wiggle-to-duboce/dog-park.webp', caption: 'Duboce Park belongs to the dogs' },
      ],
      callouts: [
        {
          kind: 'history',
          text: 'The park is named after Victor Duboce, a colonel in the Spanish-American War and later a city supervisor.',
        },
      ],
      quiz: null,
    },
    {
      id: '9af91d6a-df50-4047-ad19-275cfa2ac73a',
      title: 'The Sunset Tunnel',
      position: { lat: 37.76938, lng: -122.43372 },
      triggerRadiusM: 30,
      directions:
        'Follow the path west to the streetcar stop at the edge of the park. Stay behind the platform line.',
      audioFile: 'wiggle-to-duboce/tunnel.mp3',
      text: [
        'That arch in the hillside is a short cut to the Pacific Ocean. The Sunset Tunnel runs for most of a mile, right underneath Buena Vista Park. When it opened, in October 1928, the mayor, Sunny Jim Rolph, drove the first streetcar through it himself. On the far side of the city lay miles of sand dunes. Within about twenty years, they were covered in houses.',
        'Our walk ends here, but you don’t have to. Catch the N Judah into the tunnel, and stay on until you see the waves.',
      ].join('\n\n'),
      photos: [
        {
          file: 'wiggle-to-duboce/tunnel.webp',
          caption: 'The N Judah comes out from under Buena Vista',
        },
      ],
      callouts: [
        {
          kind: 'anecdote',
          text: 'The tunnel is for trains only, which has not stopped several motorists from trying it.',
        },
      ],
      quiz: null,
    },
  ],
  reviews: [
    createReview('Ben Sorensen', 4, 5, 'The Harvey Milk story is worth the walk by itself.'),
    createReview(
      'Anya Petrova',
      3,
      19,
      'A long quiet stretch between the first two stops. It needs another story on Pierce Street.',
    ),
    createReview('Jess and Rob', 5, 44, 'Our dog would like to do this one daily.'),
    createReview('Lars Nyberg', 3, 71, 'Pleasant, but short on detail.'),
    createReview(
      'Kofi Boateng',
      4,
      102,
      'Took the train to the beach afterwards, as told. Good advice.',
    ),
    createReview(
      'Dolores Quinn',
      2,
      140,
      'It is not downhill all the way. You go over the top of the park first. My knees noticed.',
    ),
  ],
};
