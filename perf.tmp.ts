import { readFileSync, writeFileSync, existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from './e2e/support/chromium';
(async () => {
const ctx = await chromium.launchPersistentContext('/tmp/nb/profile', { ...chromiumLaunchOptions(), viewport: { width: 390, height: 844 }, locale: 'en-GB', serviceWorkers: 'block' });
const page = await ctx.newPage(); page.setDefaultTimeout(120000);
const url = 'http://127.0.0.1:18744';
await page.addInitScript('window.__name = (f) => f');
if (process.env.WEB) await page.route(/\/(_expo|assets)\/|18744\/$/, (r) => { const p = new URL(r.request().url()).pathname; r.fulfill({ path: process.env.WEB + (p === '/' ? '/index.html' : decodeURIComponent(p)) }); });
const b = (name) => page.getByRole('button', { name });
await page.goto(url);
if (!existsSync('/tmp/nb/signed')) {
  await page.getByRole('textbox', { name: 'Email' }).fill('owner@example.com'); await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: 'Code' }).waitFor(); await page.waitForTimeout(500);
  await page.getByRole('textbox', { name: 'Code' }).fill([...readFileSync('/tmp/nb/demo.log', 'utf8').matchAll(/owner@example.com: (\S+)/g)].at(-1)![1]);
  await b(/^Sign in$/).click({ timeout: 3000 }).catch(() => {}); await b(/Los Carr/).click();
  await page.getByRole('tab', { name: 'Log' }).click(); await page.getByText(/^55,000 entries/).waitFor(); writeFileSync('/tmp/nb/signed', '');
  await page.waitForTimeout(3000);
}
const cdp = await ctx.newCDPSession(page); await cdp.send('Performance.enable', { timeDomain: 'threadTicks' }); await cdp.send('Profiler.enable'); await cdp.send('Profiler.setSamplingInterval', { interval: 300 });
const m = async () => Object.fromEntries((await cdp.send('Performance.getMetrics')).metrics.map((x) => [x.name, x.value]));
const res = {};
async function time(name, loc, value?) {
  const h = await loc.elementHandle(); await page.waitForTimeout(400);
  const prof = process.env.PROF === name; if (prof) await cdp.send('Profiler.start');
  const a = await m();
  const wall = await h.evaluate((el, value) => new Promise((done) => {
    const sums = () => document.querySelector('[aria-live=polite]:not(:empty)')?.textContent + [...document.querySelectorAll('[aria-live=polite]')].map((e) => e.textContent).join();
    const before = sums(); const t0 = performance.now();
    if (value === undefined) el.click(); else { Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(el, value); el.dispatchEvent(new Event('input', { bubbles: true })); }
    const tick = () => requestAnimationFrame(() => sums() !== before || performance.now() - t0 > 3000 ? setTimeout(() => done(performance.now() - t0)) : tick()); tick();
  }), value);
  const z = await m();
  if (prof) writeFileSync('/tmp/nb/p.json', JSON.stringify((await cdp.send('Profiler.stop')).profile));
  const d = (k) => Math.round((z[k] - a[k]) * 1000);
  (res[name] ??= []).push(`${Math.round(wall)}/cpu ${d('TaskDuration')} (js ${d('ScriptDuration')} lay ${d('LayoutDuration')} sty ${d('RecalcStyleDuration')})`);
}
for (let i = 0; i < Number(process.env.N ?? 3); i++) {
  await page.goto(url); await b(/finds ·/).first().waitFor(); await page.waitForTimeout(2000);
  await time('open', page.getByRole('tab', { name: 'Log' }));
  await b(/^Plot:/).click(); await time('plot', page.getByRole('radio').nth(1));
  await b(/^Type:/).click(); await time('type', page.getByRole('radio', { name: 'Irrigation' }));
  await time('clear', b(/^Clear$/));
  await b(/^Search$/).click(); const box = page.getByRole('textbox', { name: 'Search' });
  await time('search1', box, 'bo'); await time('search2', box, 'drippers'); await time('search3', box, 'a');
  await b('Close search').click(); await time('calendar', b('Calendar'));
}
console.log(res); await page.screenshot({ path: '/tmp/nb/big.png' }); await ctx.close();
})();
