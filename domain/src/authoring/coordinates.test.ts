import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatCoordinates, parseCoordinates } from './coordinates';

function matchPosition(lat: number, lng: number) {
  return { position: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) } };
}

describe('parseCoordinates', () => {
  it.each([
    '37.7763, -122.4328',
    '  37.7763,-122.4328\r\n',
    '37.7763\t-122.4328',
    '(37.7763, −122.4328)',
    '\uFEFF\u202A+37.7763,\u00A0–122.4328\u202C',
    '37,7763; -122,4328',
    '37,7763, -122,4328',
    '37,7763,-122,4328',
    '37.7763° N, 122.4328° W',
    '37.7763n 122.4328w',
    '122.4328 W, 37.7763 N',
    `37°46'34.7"N 122°25'58.1"W`,
    `37º46’34,7’’N122º25’58,1’’W`,
    '37° 46′ 34.7″ N, 122° 25′ 58.1″ W',
    'N 37° 46.578 W 122° 25.968',
    'Latitude: 37.7763\nLongitude: -122.4328',
    '{"lng": -122.4328, "lat": 37.7763}',
    '３７．７７６３，－１２２．４３２８',
    'geo:37.7763,-122.4328?z=17',
    'geo:0,0?q=37.7763,-122.4328(Ladies)',
    'https://www.google.com/maps/@37.7763,-122.4328,17z',
    'https://www.google.com/maps/place/Ladies/@37.77,-122.44,17z/data=!8m2!3d37.7763!4d-122.4328',
    'https://maps.apple.com/?q=Painted%20Ladies&ll=37.7763%2C-122.4328',
    'https://www.openstreetmap.org/?mlat=37.7763&mlon=-122.4328#map=12/37.7/-122.4',
    'https://www.openstreetmap.org/#map=19/37.7763/-122.4328',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text, 'en')).toEqual(matchPosition(37.7763, -122.4328));
  });

  it.each([
    ['Alamo Square', 'unreadable'],
    ['37.7763', 'unreadable'],
    ['41,90', 'unreadable'],
    ['37.7763, -122.4328, 15', 'unreadable'],
    ['37.7 N, 38.1 S', 'unreadable'],
    ['-37.7 N, 122.4 E', 'unreadable'],
    [`37°76'N 122°25'W`, 'unreadable'],
    ['-122.4328, 37.7763', 'out_of_range'],
    ['https://maps.app.goo.gl/AbC123', 'link_without_position'],
    ['52,5163° N, 13,3777° O', 'ambiguous_hemisphere'],
  ])('refuses %j as %s', (text, fault) => {
    expect(parseCoordinates(text, 'en')).toEqual({ fault });
  });

  it('reads O as west in Spanish', () => {
    expect(parseCoordinates('40,4169° N, 3,7035° O', 'es')).toEqual(
      matchPosition(40.4169, -3.7035),
    );
  });

  it('reads back every position that it formats', () => {
    const createAngle = (max: number) => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(createAngle(90), createAngle(180), (lat, lng) => {
        expect(parseCoordinates(formatCoordinates({ lat, lng }), 'en')).toEqual(
          matchPosition(lat, lng),
        );
      }),
    );
  });
});
