import { randomUUID } from 'node:crypto';

import { UNSENT_PHOTO } from '@/db/photos';
import { photoPath } from '@/domain/photos';

export const jpeg = (content) => `\xff\xd8\xff${content}`;

export async function givePhoto(phone, farm, dogId, content) {
  const key = randomUUID();
  const value = { dogId, dataUri: `data:image/jpeg;base64,${btoa(jpeg(content))}` };
  await phone.local.drafts.put([{ key, farmId: farm.id, kind: UNSENT_PHOTO.name, value }]);
  const photoUrl = photoPath(farm.id, key);
  await phone.write('dogs').update(phone.row('dogs', dogId), { photoUrl });
  return photoUrl;
}
