import sharp from 'sharp';

export const plainImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const uploadPhoto = async (person) =>
  (await person.upload('/media', await plainImage().jpeg().toBuffer())).key;
