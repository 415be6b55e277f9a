import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { sumBy } from '@/domain/lists';

import { getBundledExercises } from './bundled-exercises';
import { FORM_MEDIA } from './form-media.generated';

const mediaKeys = getBundledExercises().map(({ mediaKey }) => mediaKey);
const fileNames = readdirSync('assets/form');
const readFrame = (fileName: string) => readFileSync(`assets/form/${fileName}`);

it('indexes the media of every exercise', () => {
  expect(Object.keys(FORM_MEDIA).sort()).toEqual([...mediaKeys].sort());
});

it('has a start and an end frame for every exercise, and no other file', () => {
  expect([...fileNames].sort()).toEqual(
    mediaKeys.flatMap((key) => [`${key}-start.webp`, `${key}-end.webp`]).sort(),
  );
});

it('stores every frame as WebP', () => {
  expect(fileNames.filter((name) => readFrame(name).toString('ascii', 8, 12) !== 'WEBP')).toEqual(
    [],
  );
});

it('gives every exercise its own pair of frames', () => {
  const hashes = mediaKeys.map((key) =>
    createHash('sha1')
      .update(readFrame(`${key}-start.webp`))
      .update(readFrame(`${key}-end.webp`))
      .digest('hex'),
  );

  expect(mediaKeys.filter((_key, index) => hashes.indexOf(hashes[index]!) !== index)).toEqual([]);
});

it('totals less than 8 MB', () => {
  expect(sumBy(fileNames, (name) => readFrame(name).length)).toBeLessThan(8_000_000);
});
