import axe from 'axe-core';

/** What axe finds on the screen in view. It is loaded once for a page, as that takes longer than a run. */
export async function violationsOn(page, options = {}) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (given) => {
    const inView = { exclude: '[aria-hidden=true]:has([role=main])' };
    const { violations } = await window.axe.run(inView, {
      resultTypes: ['violations'],
      selectors: false,
      ...given,
    });
    return violations.map(({ id, impact, nodes }) => ({ id, impact, html: nodes[0].html }));
  }, options);
}
