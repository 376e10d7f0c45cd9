import { refusal, startProvider } from '../__tests__/support/provider';
import { startStandIn } from '../__tests__/support/standIn';
import { WEB_DIR } from '../server/paths';
import { test } from '@playwright/test';
import AxeBuilder from '@axe-core/playwright';
import { button, text } from './support/fixtures';
test('look', async ({browser}) => {
  const p = await startProvider();
  const s = await startStandIn({env:{...p.settings('GOOGLE'),...p.settings('MICROSOFT')}, webRoot: WEB_DIR});
  const url = await s.listen();
  for (const [w,h,colorScheme] of [[360,640,'light'],[390,844,'dark']]) {
    const c = await browser.newContext({viewport:{width:w,height:h},colorScheme});
    const page = await c.newPage();
    page.on('console', m => console.log('console', m.text()));
    await page.goto(url); await button(page,'Continue with Google').waitFor();
    await page.screenshot({path:`/tmp/rel/s-${w}-a.png`});
    p.answersOnce(refusal); await button(page,'Continue with Google').click();
    await text(page,/did not confirm/).waitFor(); await button(page,'Continue with Google').waitFor();
    console.log(page.url());
    await page.screenshot({path:`/tmp/rel/s-${w}-b.png`});
    console.log((await new AxeBuilder({page}).analyze()).violations.map(v=>v.id));
    const cdp = await c.newCDPSession(page);
    console.log(JSON.stringify((await cdp.send('Page.getAppManifest')).errors), JSON.stringify(await cdp.send('Page.getInstallabilityErrors')));
    p.signsIn({sub:'x'});
    await button(page,'Continue with Google').click(); await button(page,'Create farm').waitFor(); console.log(page.url());
    await page.goBack(); await page.waitForTimeout(3000); console.log('back',page.url());
    await page.screenshot({path:`/tmp/rel/s-${w}-c.png`});
    await c.close();
  }
  await s.stop(); await p.stop();
});
