import { photoPath } from '@/domain/photos';

export const jpeg = (content) => `\xff\xd8\xff${content}`;

export const bytesOf = (latin1) => Uint8Array.from(Buffer.from(latin1, 'latin1'));

/** What a form's photo field does. Gives the path for the entry to name. */
export const addPhoto = async (phone, farm, content) =>
  photoPath(farm.id, await phone.local.photos.add(farm.id, bytesOf(jpeg(content))));

export async function givePhoto(phone, farm, dogId, content) {
  const photoUrl = await addPhoto(phone, farm, content);
  await phone.write('dogs').update(phone.row('dogs', dogId), { photoUrl });
  return photoUrl;
}
