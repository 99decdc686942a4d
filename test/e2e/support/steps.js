import { expect } from '@playwright/test';
import sharp from 'sharp';

// Screens under the open one stay in the page, hidden, so every step looks only at what shows.
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const see = (page, text) => expect(shown(page, text).first()).toBeVisible();

export const seeNo = (page, text) => expect(shown(page, text)).toHaveCount(0);

/** Taps a control by its whole name, or by a pattern. */
export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).click();

export const choose = (page, name) => tap(page, name, 'radio');

export const field = (page, label) => page.getByRole('textbox', { name: label, exact: true });

/** Types each value into the field with that label. */
export const fill = async (page, values) => {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
};

/** Opens an area picker by its button's name, types, and takes the suggestion that starts with `name`. */
export const pickArea = async (page, opener, typed, name = typed) => {
  await tap(page, opener);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(typed);
  await sheet
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
};

/** Adds drawings from dev/art, as JPEG files, through the photo button with that name. */
export const addPhotos = async (page, button, drawings) => {
  const files = await Promise.all(
    drawings.map(async (svg, index) => ({
      name: `photo${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
    })),
  );
  await tap(page, button);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Choose from your photos'),
  ]);
  const firstUpload = page.waitForRequest(/\/media\?purpose/);
  await chooser.setFiles(files);
  await firstUpload;
  await expect(page.getByRole('progressbar', { name: /^Uploading/ })).toHaveCount(0);
};
