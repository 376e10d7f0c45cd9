import { expect, test } from 'vitest';

import { resume } from '@/parts/farm/keptForms';

const opened = { name: 'Luna', breed: '', chipId: '1', tags: ['a'] };
const editOf = (typed) => ({ form: { ...opened, ...typed }, edits: { id: 'luna', opened } });

test('a resumed edit brings back only what its user changed', () => {
  const since = { ...opened, name: 'Lunita', tags: ['b'] };
  expect(resume(editOf({ breed: 'Lagotto' }), since)).toEqual({
    typed: { breed: 'Lagotto' },
    overtaken: {},
  });
});

test('what someone else has changed too is held back, unless both agree', () => {
  const since = { ...opened, name: 'Lunita', chipId: '2' };
  expect(resume(editOf({ name: 'Lola', chipId: '2' }), since)).toEqual({
    typed: {},
    overtaken: { name: 'Lola' },
  });
});
