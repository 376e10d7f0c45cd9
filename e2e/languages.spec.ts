import { readFile } from 'node:fs/promises';

import { choose } from './support/activities';
import { button, expect, field, openTab, test, text } from './support/fixtures';
import { harvestsOf, stored, tapDigits } from './support/harvest';

test.use({ locale: 'es-ES' });

/** Runs in the page, and keeps every text that it ever holds. */
function recordTexts() {
  window.textsSeen = [];
  new MutationObserver(() => {
    window.textsSeen.push(document.getElementById('root')?.textContent);
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

test('a Spanish device works in Spanish, and keeps French once it is chosen', async ({
  farm,
  page,
  server,
}) => {
  await page.goto(server.url);
  await field(page, 'Correo electrónico').fill(farm.owner.email);
  const codeRequest = page.waitForRequest('**/auth/code');
  await button(page, 'Enviar código').click();
  expect((await codeRequest).postDataJSON()).toMatchObject({ language: 'es' });
  await field(page, 'Código').fill('0');
  await button(page, 'Iniciar sesión').click();
  await expect(text(page, 'Este código es incorrecto o ha caducado.')).toBeVisible();
  await field(page, 'Código').fill(server.codeFor(farm.owner.email));
  await button(page, 'Iniciar sesión').click();
  await button(page, new RegExp(farm.name)).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');

  await button(page, '+ Cosecha').click();
  await tapDigits(page, 85);
  await button(page, 'Guardar').click();
  await harvestsOf(farm).toMatchObject([{ weightG: 85 }]);
  await button(page, '+ Labor').click();
  await button(page, 'Lluvia').click();
  await field(page, 'Precipitación').fill('12,5');
  await button(page, 'Guardar').click();
  await expect(text(page, '2 apuntes · 0,09 kg (85 g) · 12,5 mm')).toBeVisible();
  await expect.poll(() => farm.rows('activities')).toMatchObject([{ values: { mm: 12.5 } }]);

  await button(page, 'Exportar y restaurar').click();
  await button(page.getByRole('dialog'), /^Exportar/).click();
  await button(page, /^Trufas y labores/).click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Crear el archivo').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('Fecha;Hora;Tipo;Parcela;Peso (g);Categoría');
  await button(page, 'Atrás').click();

  await openTab(page, 'Más');
  await choose(page, 'Idioma', 'Français');
  await openTab(page, 'Carnet');
  await expect(button(page, /Pluie.*12,5 mm/)).toBeVisible();
  await button(page, 'Rechercher').click();
  await page.getByLabel('Rechercher', { exact: true }).fill('truffe noire');
  await expect(text(page, '1 saisie · 0,09 kg (85 g)')).toBeVisible();
  await page.getByLabel('Rechercher', { exact: true }).fill('pluie');
  await expect(text(page, '1 saisie · 12,5 mm')).toBeVisible();

  await openTab(page, 'Accueil');
  await stored(page, '"language":"fr"');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.addInitScript(recordTexts);
  await page.context().setOffline(true);
  await page.reload();
  await expect(text(page, '85 g · 1 trouvaille')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  const seen = await page.evaluate(() => window.textsSeen.join());
  expect(seen).toContain('Accueil');
  expect(seen).not.toMatch(/Home|Inicio/);
});
