import sharp from 'sharp';

export const plainPicture = ({ width = 64, height = 48, background = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } });

export const asUpload = (bytes) => {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
};
