import { button, expect, field, openTab, test, text } from './support/fixtures';

const words = (...values) => values.flatMap((value) => [value >> 8, value & 255]);
const [SHORT, LONG, RATIONAL] = [3, 4, 5];

/** An APP1 segment that says "turn a quarter clockwise" and "latitude 40° 8′ 25″". */
const EXIF = [
  ...Buffer.from('Exif\0\0MM'),
  ...words(42, 0, 8),
  ...words(2, 0x0112, SHORT, 0, 1, 6, 0, 0x8825, LONG, 0, 1, 0, 38, 0, 0),
  ...words(1, 0x0002, RATIONAL, 0, 3, 0, 56, 0, 0),
  ...words(0, 40, 0, 1, 0, 8, 0, 1, 0, 25, 0, 1),
];
const LATITUDE = Buffer.from(EXIF.slice(-24));

/** As a phone held upright stores it: lying on its side, with its red top at the left. */
async function cameraJpeg(page) {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 });
    const pen = canvas.getContext('2d');
    pen.fillStyle = 'lime';
    pen.fillRect(0, 0, 2000, 1500);
    pen.fillStyle = 'red';
    pen.fillRect(0, 0, 500, 1500);
    return canvas.toDataURL('image/jpeg');
  });
  const plain = Buffer.from(dataUri.split(',')[1], 'base64');
  const header = Buffer.from([...words(0xffd8, 0xffe1, EXIF.length + 2), ...EXIF]);
  return Buffer.concat([header, plain.subarray(2)]);
}

async function choosePhoto(page, buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles({ name: 'picture', mimeType, buffer });
}

const photoOfLuna = (page) => page.getByRole('img', { name: 'Photo of Luna' });

const storedFiles = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('truffle-notebook-files').onsuccess = ({ target: { result: db } }) => {
          const keys = db.transaction('files').objectStore('files').getAllKeys();
          keys.onsuccess = () => resolve(keys.result.filter((key) => key.startsWith('photos/')));
        };
      }),
  );

async function reloadOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
}

test('a photo taken offline reaches the team upright, small and without its position', async ({
  farm,
  openApp,
  server,
}) => {
  const page = await openApp(farm);
  await openTab(page, 'Dogs');
  await reloadOffline(page);
  await button(page, 'Add dog').click();
  await field(page, 'Name').fill('Luna');
  await choosePhoto(page, Buffer.from('not a picture'));
  await expect(text(page, /could not be read as a photo/)).toBeVisible();
  const original = await cameraJpeg(page);
  expect(original.includes(LATITUDE)).toBe(true);
  await choosePhoto(page, original);
  await button(page, 'Save').click();
  await button(page, /Luna/).click();
  await page.reload();
  await expect(photoOfLuna(page)).toBeVisible();

  server.misbehave({ status: 503, when: ({ url }) => url.includes('/media?') });
  await page.context().setOffline(false);
  await expect.poll(() => farm.rows('dogs')).toHaveLength(1);
  await expect(text(page, /^Only this device has the photo/)).toBeVisible();
  await expect(photoOfLuna(page)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, '1 waiting').click();
  await expect(text(page, '1 photo waits to be sent')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Dogs');
  await button(page, /Luna/).click();
  server.behave();
  await page.reload();
  await expect(text(page, /^Only this device has the photo/)).toBeHidden();
  await expect(photoOfLuna(page)).toBeVisible();

  const [{ photoUrl }] = await farm.rows('dogs');
  await expect.poll(() => farm.owner.api('GET', photoUrl).catch(() => null)).not.toBeNull();
  const stored = Buffer.from(await farm.owner.api('GET', photoUrl));
  expect([stored.includes('Exif'), stored.includes(LATITUDE)]).toEqual([false, false]);

  // The viewer has never opened Dogs with a signal.
  const viewer = await openApp(farm, await farm.join('viewer'));
  await expect.poll(() => storedFiles(viewer)).toHaveLength(1);
  await reloadOffline(viewer);
  await openTab(viewer, 'Dogs');
  const shown = await photoOfLuna(viewer).evaluate(async (image) => {
    await image.decode();
    const pen = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d');
    pen.drawImage(image, 0, 0);
    const isRed = (x, y) => pen.getImageData(x, y, 1, 1).data[1] < 50;
    return {
      size: [image.naturalWidth, image.naturalHeight],
      red: [isRed(760, 9), isRed(9, 1010)],
    };
  });
  expect(shown).toEqual({ size: [768, 1024], red: [true, false] });

  await button(page, 'Edit dog').click();
  await button(page, 'Photo 1 of 1').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect.poll(() => farm.rows('dogs')).toMatchObject([{ name: 'Luna', photoUrl: null }]);
});

test('a find saved before its preview keeps its photo, on white, even through a demotion', async ({
  farm,
  openApp,
  server,
}) => {
  const worker = await farm.join('worker');
  const setRole = (role) =>
    farm.owner.api('PATCH', `${farm.path}/members/${worker.user.id}`, { role });
  const page = await openApp(farm, worker);
  const clear = await page.evaluate(() => document.createElement('canvas').toDataURL());
  // Decoding waits until the test lets it go on.
  await page.evaluate(() => {
    const decode = window.createImageBitmap;
    const held = new Promise((resolve) => (window.finishDecoding = resolve));
    window.createImageBitmap = (file) => held.then(() => decode(file));
  });
  server.misbehave({ status: 503, when: ({ url }) => url.includes('/media?') });
  await button(page, '+ Harvest').click();
  await button(page, '8').click();
  await button(page, /^Details/).click();
  await choosePhoto(page, Buffer.from(clear.split(',')[1], 'base64'), 'image/png');
  await page.keyboard.press('Escape');
  await button(page, 'Save').click();
  await page.evaluate(() => window.finishDecoding());
  await expect.poll(() => farm.rows('harvests')).toMatchObject([{ photos: [expect.any(String)] }]);

  await setRole('viewer');
  server.behave();
  await page.reload();
  await button(page, /attention/).click();
  const corner = await page.getByRole('img', { name: 'Photo not sent' }).evaluate(async (image) => {
    await image.decode();
    const pen = new OffscreenCanvas(1, 1).getContext('2d');
    pen.drawImage(image, 0, 0);
    return [...pen.getImageData(0, 0, 1, 1).data];
  });
  expect(corner).toEqual([255, 255, 255, 255]);

  await setRole('worker');
  await button(page, 'Try again').click();
  await expect(text(page, 'Photo not sent')).toBeHidden();
  const [{ photos }] = await farm.rows('harvests');
  await expect.poll(() => farm.owner.api('GET', photos[0]).catch(() => null)).not.toBeNull();
});
