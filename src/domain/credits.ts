export interface Credit {
  subject: string;
  source: string;
  license: string;
}

/** The sources of bundled data and models. The About screen shows this list. */
export const CREDITS: Credit[] = [
  { subject: 'Sun and moon positions', source: 'Astronomy Engine by Don Cross', license: 'MIT' },
  {
    subject: 'Time zone boundaries',
    source: 'timezone-boundary-builder through geo-tz, © OpenStreetMap contributors',
    license: 'ODbL',
  },
  {
    subject: 'Time zone rules',
    source: 'IANA Time Zone Database through moment-timezone',
    license: 'Public domain',
  },
  {
    subject: 'Magnetic declination',
    source: 'World Magnetic Model 2025 by NOAA NCEI and the British Geological Survey',
    license: 'Public domain',
  },
  {
    subject: 'Terrain elevation',
    source: 'Mapbox Terrain-RGB, © Mapbox',
    license: 'Mapbox terms of service',
  },
  {
    subject: 'Solar eclipses',
    source: 'Eclipse Predictions by Fred Espenak, NASA’s GSFC, through astronomy-bundle',
    license: 'Free to reproduce with this acknowledgment; MIT',
  },
  { subject: 'Place names', source: 'GeoNames', license: 'CC BY 4.0' },
  { subject: 'Outlines and natural feature names', source: 'Natural Earth', license: 'Public domain' },
  { subject: 'Moon photograph', source: 'Clementine mosaic by NASA and USGS', license: 'Public domain' },
  { subject: 'Cloud forecast', source: 'Global Forecast System by NOAA', license: 'Public domain' },
  {
    subject: 'Stars, constellations and the Milky Way',
    source:
      'd3-celestial © 2015 Olaf Frohn, from XHIP, the IAU, the Saguaro Astronomy Club and José R. Vieira’s Milky Way outlines',
    license: 'BSD 3-Clause',
  },
  {
    subject: 'Light pollution estimate',
    source: 'Modelled from NASA’s 2012 VIIRS night lights and GeoNames populations',
    license: 'Public domain and CC BY 4.0',
  },
  { subject: 'Typeface', source: 'Inter, © 2020 The Inter Project Authors', license: 'SIL OFL 1.1' },
  { subject: 'Icons', source: 'Material Design Icons by Pictogrammers', license: 'Apache 2.0' },
];
