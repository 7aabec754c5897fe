import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings-end',
    path: '/settings',
    prepare: (page) => page.getByText('About Ridgelight').scrollIntoViewIfNeeded(),
  },
  {
    name: 'about-credits',
    path: '/about',
    prepare: (page) => page.getByText('Data credits').evaluate((heading) => heading.scrollIntoView()),
  },
  {
    name: 'failure-second-tab',
    path: '/about',
    prepare: async (page) => {
      const url = page.url();
      await page.goto('about:blank');
      const otherPage = await page.context().newPage();
      await otherPage.goto(url);
      await otherPage.getByText('Data credits').waitFor();
      await page.goto(url);
      await page.getByText(/another tab/).waitFor();
    },
  },
];
