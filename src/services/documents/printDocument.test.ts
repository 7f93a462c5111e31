import { createTestDevice } from '../../../test/support/testServices';
import { printDocument } from './printDocument';

const RENDERED = { name: 'FV/2026/0001', html: '<p>Invoice</p>' };

function createDevice(countryCode = 'US') {
  const device = createTestDevice({ locale: { countryCode } });
  const printToFile = jest.fn(({ destination, html }) =>
    device.files.write(destination, html, 'utf8'),
  );
  return { ...device, pdfPrinter: { printToFile } };
}

test('the file has a safe name', async () => {
  expect(await printDocument(createDevice(), RENDERED)).toMatch(
    /^cache\/documents\/[\w-]+\/FV-2026-0001\.pdf$/,
  );
});

test.each([
  ['US', 'Letter'],
  ['MX', 'Letter'],
  ['DE', 'A4'],
  ['IN', 'A4'],
])('region %s prints on %s', async (countryCode, paperSize) => {
  const device = createDevice(countryCode);
  await printDocument(device, RENDERED);
  expect(device.pdfPrinter.printToFile).toHaveBeenCalledWith(
    expect.objectContaining({ paperSize }),
  );
});

test('a document with the same name does not overwrite an earlier one', async () => {
  const device = createDevice();
  const firstPath = await printDocument(device, RENDERED);
  await printDocument(device, { ...RENDERED, html: '<p>Other</p>' });
  expect(atob(await device.files.readBase64(firstPath))).toBe(RENDERED.html);
});

test('only the latest 20 files are kept', async () => {
  const device = createDevice();
  const paths = [];
  for (let index = 0; index < 21; index += 1) {
    paths.push(await printDocument(device, RENDERED));
  }
  expect(await device.files.getSize(paths[0])).toBeNull();
  expect(await device.files.getSize(paths[1])).not.toBeNull();
});

test('a failed clean-up does not fail the print', async () => {
  const device = createDevice();
  jest.spyOn(device.files, 'list').mockRejectedValue(new Error('EIO'));
  expect(await printDocument(device, RENDERED)).toMatch(/\.pdf$/);
});
