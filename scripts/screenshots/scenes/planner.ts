import { openDetails, pressButton, pressSwitch, pressTab, type Scene } from '../scene';

const showDetailsTab =
  (tabName: string): Scene['prepare'] =>
  async (page) => {
    await openDetails(page);
    await pressTab(page, tabName);
  };

export const scenes: Scene[] = [
  { name: 'map' },
  { name: 'map-first-launch', keepsHints: true },
  {
    name: 'map-fine-scrubbing',
    path: '/plan?lat=28.0925&lon=85.3799&time=2027-05-19T12:32:00Z',
    prepare: (page) => pressSwitch(page, 'Fine scrubbing'),
  },
  { name: 'map-date-picker', prepare: (page) => pressButton(page, /^Date/) },
  { name: 'map-shadow-height', prepare: (page) => pressButton(page, /^Shadow/) },
  { name: 'details-sun', prepare: openDetails },
  { name: 'details-moon', now: '2027-05-13T10:20:00Z', prepare: showDetailsTab('Moon') },
  {
    name: 'details-galactic-centre',
    now: '2027-05-27T10:20:00Z',
    prepare: showDetailsTab('Galactic centre'),
  },
  {
    name: 'details-polar-night',
    path: '/plan?lat=78.22&lon=15.63&time=2027-12-21T11:00:00Z',
    prepare: openDetails,
  },
  { name: 'settings', path: '/settings' },
  { name: 'about', path: '/about' },
  {
    name: 'crash',
    expectedErrors: /Simulated failure/,
    prepare: async (page) => {
      await page.evaluate(
        () =>
          (Math.asin = () => {
            throw new Error('Simulated failure.');
          }),
      );
      await pressButton(page, 'Next day');
    },
  },
  { name: 'not-found', path: '/missing' },
];
