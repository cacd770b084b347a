import { getBarcodeKey, parseBarcode } from './barcodes';

test.each([
  ['0036000291452', '00036000291452'],
  ['036000291452', '00036000291452'],
  ['96385074', '00000096385074'],
  ['05204306', '00052000000436'],
  ['04252614', '00042100005264'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['01234565', '00012345000065'],
])('the key of %s is %s', (barcode, expectedKey) => {
  expect(getBarcodeKey(barcode)).toBe(expectedKey);
});

test.each(['', '12345', '123456789012345', '40012345678ab'])('"%s" is not a barcode', (text) => {
  expect(parseBarcode(text)).toBeNull();
});
