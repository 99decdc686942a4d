import { readFile } from 'node:fs/promises';
import { DISCLAIMER } from '../../rules/agreements.js';
import { missingFrom, pagesOfPdf, TERMS } from '../support/agreements.js';
import { ok } from '../support/client.js';
import { postListing } from '../support/listings.js';
import { expect, test } from './support/fixtures.js';
import { checkScreen } from './support/screens.js';
import { field, fill, see, tap } from './support/steps.js';

const editorOn = (page) =>
  page.frameLocator('iframe[sandbox="allow-scripts"]').getByRole('textbox');

const saveAgreement = async (person) =>
  ok(person.post('/agreements', await ok(person.post('/ai/agreement', TERMS))));

/** Turns a format on or off, and waits for the editor to have done it and taken the focus back. */
const setFormat = async (page, name, checked = true) => {
  await tap(page, name, 'switch');
  await expect(page.getByRole('switch', { name, exact: true, checked })).toBeVisible();
  await expect(editorOn(page)).toHaveClass(/ProseMirror-focused/);
};

const sharedCopy = async (page, choice) => {
  await tap(page, 'Share');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, choice)]);
  return readFile(await download.path());
};

test('acceptance 11: an 11-month draft is generated, edited, saved, reopened and shared', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp('Asha Rao'), '/my-agreements');
  await see(page, 'No saved agreements yet');
  await checkScreen(page, 'agreements-empty');
  await tap(page, 'New agreement');
  await fill(page, {
    'Licensor (owner)': TERMS.licensorName,
    'Licensee (tenant)': TERMS.licenseeName,
    'Property address': 'B-1103, Riverdale Heights, Kharadi, Pune 411014',
    'Monthly rent': '₹25,000',
    Deposit: '1,50,000',
  });
  await page.getByLabel('Start date').fill('2027-01-15');
  await expect(field(page, 'Term')).toHaveValue('11');
  await see(page, 'Ends on 14 Dec 2027');
  await tap(page, 'Add a clause');
  await fill(page, { 'Extra clause 1': 'One covered parking space is included.' });
  await see(page, 'even an 11-month agreement must be registered');
  await see(page, '₹725');

  server.ai.mode = 'error';
  await tap(page, 'Generate');
  await see(page, "Couldn't generate, try again");
  await checkScreen(page, 'agreement-failed');
  server.ai.mode = 'pass';
  await tap(page, 'Generate');

  const editor = editorOn(page);
  const phrases = [
    TERMS.licensorName,
    TERMS.licenseeName,
    '₹25,000',
    '₹1,50,000',
    '11 months',
    'covered parking',
    DISCLAIMER,
  ];
  for (const phrase of phrases) await expect(editor).toContainText(phrase);
  await checkScreen(page, 'agreement');

  await editor.getByText('Witness 2').click();
  await page.keyboard.press('ControlOrMeta+End');
  await expect(page.getByRole('switch', { name: 'Subheading' })).not.toBeChecked();
  await page.keyboard.press('Enter');
  await setFormat(page, 'Heading');
  await page.keyboard.type('Inventory\n');
  await setFormat(page, 'Bulleted list');
  await setFormat(page, 'Bold');
  await page.keyboard.type('Two');
  await setFormat(page, 'Bold', false);
  await setFormat(page, 'Italic');
  await page.keyboard.type(' <fans>');
  const added = editor.locator('h2:text("Inventory") + ul li');
  await expect(added.locator('em')).toHaveText('<fans>');
  await tap(page, 'Undo');
  await expect(editor).not.toContainText('<fans>');
  await tap(page, 'Redo');
  await expect(editor).toContainText('<fans>');
  await tap(page, 'Save');
  await see(page, 'All changes saved');
  await checkScreen(page, 'agreement-edited');

  await tap(page, 'Back');
  await see(page, '15 Jan 2027 to 14 Dec 2027');
  await checkScreen(page, 'agreements');
  await page.reload();
  await tap(page, /Riverdale Heights/, 'link');
  await expect(added.locator('strong')).toHaveText('Two');

  const text = String(await sharedCopy(page, /^Share as text/));
  const pdf = (await pagesOfPdf(await sharedCopy(page, /^Share as PDF/))).join(' ');
  for (const copy of [text, pdf]) expect(missingFrom(copy, [...phrases, 'Two <fans>'])).toEqual([]);
});

test('edits outlast a restart, go only when asked, and cannot remove the disclaimer', async ({
  server,
  openApp,
}) => {
  const asha = await server.signUp('Asha Rao');
  await saveAgreement(asha);
  const page = await openApp(asha, '/my-agreements');
  const editor = editorOn(page);
  const reopen = () => tap(page, /Palm Court/, 'link');
  const rewrite = async (text) => {
    await editor.press('ControlOrMeta+a');
    await page.keyboard.type(text);
    await see(page, 'Not saved yet');
  };

  await reopen();
  await rewrite('Short');
  await page.goBack();
  await see(page, 'Leave without saving?');
  await checkScreen(page, 'agreement-leaving');
  await tap(page, /^Finish later/);
  await expect(page).toHaveURL(/my-agreements/);
  await page.reload();
  await reopen();
  await expect(editor).toHaveText('Short');
  await tap(page, 'Back');
  await tap(page, /^Discard/);
  await reopen();
  await expect(editor).toContainText(TERMS.licensorName);

  await rewrite('Home 🏠');
  await tap(page, 'Share');
  await see(page, 'Save and share');
  await checkScreen(page, 'agreement-sharing');
  await tap(page, /^Share as PDF/);
  await see(page, 'The PDF cannot print “🏠”');
  await expect(editor).toHaveText(`${DISCLAIMER}Home 🏠`);

  await tap(page, 'Back');
  await tap(page, /^Delete the agreement/);
  await tap(page, 'Delete agreement');
  await see(page, 'No saved agreements yet');
});

test('a listing fills in the form, with nothing that is private to its owner', async ({
  server,
  openApp,
}) => {
  const owner = await server.landlord('Vikram Joshi');
  const home = {
    rent: 32_000,
    deposit: 90_000,
    areaName: 'Kharadi, Pune',
    address: '7 Rose Villa',
  };
  const { id } = await postListing(server, owner, home);
  const page = await openApp(await server.signUp('Asha Rao'), `/listing/${id}`);
  await tap(page, 'Draft an agreement');

  for (const [label, value] of Object.entries({
    'Licensor (owner)': 'Vikram',
    'Licensee (tenant)': 'Asha Rao',
    'Property address': 'Kharadi, Pune',
    'Monthly rent': '32,000',
    Deposit: '90,000',
  })) {
    await expect(field(page, label)).toHaveValue(value);
  }
  await checkScreen(page, 'new-agreement');
});

test('a first save whose reply is lost, then an edit and a second, leave one agreement', async ({
  server,
  openApp,
}) => {
  const asha = await server.signUp('Asha Rao');
  const page = await openApp(asha, '/new-agreement');
  await fill(page, {
    'Licensor (owner)': 'Asha',
    'Licensee (tenant)': 'Ravi',
    'Property address': 'Kochi',
    'Monthly rent': '9000',
    Deposit: '0',
  });
  await tap(page, 'Generate');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/agreements', loseReply, { times: 1 });
  await tap(page, 'Save');
  await see(page, "Couldn't reach Pakka");

  await editorOn(page).pressSequentially('Ours');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  await tap(page, 'Save');
  await see(page, 'All changes saved');
  const { items } = await ok(asha.get('/agreements'));
  expect(items.map(({ body }) => missingFrom(body, ['Ours', 'Kochi', 'Ravi']))).toEqual([[]]);
});
