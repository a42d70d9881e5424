import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { newCompany, sql } from '../../support/company';
import { addManyProducts, CEMENT_BARCODE, movementsOf, openStock } from '../../support/stock';
import { hardware, install, reopen, see, setNetwork, signIn, tap, type } from '../support/app';
import { NETWORKS } from '../support/network';

jest.mock('expo-haptics', () => ({ notificationAsync: jest.fn(), NotificationFeedbackType: {} }));

let company, stock;

beforeEach(async () => {
  company = await newCompany();
  stock = await openStock(company);
});

/** A camera reports every code in every frame, faster than the screen redraws. */
async function scan(...codes) {
  const { onBarcodeScanned } = (await screen.findByTestId('scanner')).props;
  await act(() => codes.forEach((data) => onBarcodeScanned({ data })));
}

const storedCatalogue = () => hardware.storage.get(`cache/${company.worker.id}/catalogue`);
const catalogueArrives = () =>
  waitFor(() => expect(storedCatalogue()).toContain('"complete":true'));

test('a worker who never opened Stock scans the last of 5,000 products offline', async () => {
  await addManyProducts(company, 4999);
  await stock.saveProduct({ p_barcode: '036000291452' }, '10');
  await install(company.worker);
  await catalogueArrives();
  expect(storedCatalogue().length).toBeLessThan(600_000);

  setNetwork('offline');
  await reopen('stock');
  await see(/^No signal, so quantities are not shown/);
  await tap('Scan a code');
  await tap('Turn the torch on');
  expect(screen.getByTestId('scanner').props.enableTorch).toBe(true);
  Haptics.notificationAsync.mockClear();
  await scan('0036000291452', '0036000291452', '3000000000001');
  await see('SMN-50');
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  await tap('Record usage');
  await type('Quantity', '2,5');
  await tap('Save');
  await see(/^Saved on this phone/);

  const replies = [];
  globalThis.fetch = async (url, request) => {
    const reply = await NETWORKS.online(url, request);
    if (String(url).includes('stock_catalogue')) replies.push((await reply.clone().text()).length);
    return reply;
  };
  await reopen('stock');
  await type('Search name, SKU or barcode', 'semen');
  await see('7,5 sak');
  expect(await stock.projectCost()).toBe(170_000);
  expect(replies).not.toEqual([]);
  expect(Math.max(...replies)).toBeLessThan(500);
});

test('a download that breaks off goes on from where it was, and goes with the permission', async () => {
  await addManyProducts(company, 600);
  await install(null);
  const asked = [];
  globalThis.fetch = (url, request) => {
    const isCatalogue = String(url).includes('stock_catalogue');
    if (isCatalogue) asked.push(JSON.parse(request.body).p_since);
    return NETWORKS[isCatalogue && asked.length === 2 ? 'offline' : 'online'](url, request);
  };
  await signIn(company.worker);
  await waitFor(() => expect(asked.length).toBeGreaterThanOrEqual(2));
  await reopen();
  await catalogueArrives();
  expect(asked[2]).toBe(asked[1]);
  expect(JSON.parse(storedCatalogue()).products).toHaveLength(600);

  await sql(`update members set permissions = '{clock}' where id = $1`, company.worker.id);
  await reopen();
  await waitFor(() => expect(storedCatalogue()).toBeUndefined());
});

test('the catalogue gives way to usage when storage is full, and goes at deactivation', async () => {
  const cement = await stock.saveProduct({}, '10');
  await addManyProducts(company, 100);
  await install(company.worker);
  await catalogueArrives();
  setNetwork('offline');
  await reopen(`stock/usage?productId=${cement}`);
  await type('Quantity', '1');
  hardware.storageLimit = [...hardware.storage].flat().join('').length;
  await tap('Save');
  await see(/^Saved on this phone/);
  expect(storedCatalogue()).toBeUndefined();

  hardware.storageLimit = Infinity;
  setNetwork('online');
  await reopen();
  await catalogueArrives();
  await waitFor(async () => expect(await movementsOf(company)).toEqual(['in 10', 'usage 1']));
  await sql('update members set deactivated_at = now() where id = $1', company.worker.id);
  await reopen();
  await screen.findByLabelText('Password');
  await waitFor(() => expect(storedCatalogue()).toBeUndefined());
});

test('with the camera denied the code is typed, and a refusal stays in the form', async () => {
  await stock.saveProduct({ p_barcode: CEMENT_BARCODE }, '1');
  await install(company.worker);
  hardware.permissions.camera = 'denied';
  await reopen('stock/usage');
  await tap('Scan a code');
  await see('The camera is not available');
  await type('Or type the code', '999');
  await tap('Use this code');
  await see('Not registered');
  await tap('Scan again');
  await type('Or type the code', ` ${CEMENT_BARCODE} `);
  await tap('Use this code');
  await see('Holds 1 sak');

  await type('Quantity', '2');
  await see('That is more than this warehouse holds.');
  await tap('Save');
  await see(/^That warehouse does not hold this much/);
  await type('Quantity', '1');
  await tap('Save');
  await see(/^Saved/);
  await reopen('unsent');
  await see('Everything is sent');
  expect(await movementsOf(company)).toEqual(['in 1', 'usage 1']);
});

test('a manager adds, stocks, mends, archives and restores a product', async () => {
  await install(company.manager);
  await reopen('stock');
  await tap('Add product');
  await type('Product name', 'Paku 7 cm');
  await type('SKU', 'PKU-07');
  await type('Unit', 'kg');
  await type('Unit cost', '19500');
  await tap('Scan a code');
  await scan('00123');
  await tap('Save');
  await see('00123');

  await tap('Move stock');
  await type('Quantity', '4');
  await tap('Save');
  await tap(/^Stock in/);
  await see('Rp 78.000');
  await tap('Reverse this movement');
  await type('Reason', 'Salah gudang');
  await tap('Yes, reverse');
  await see('Reversal: Stock in');

  await tap('Edit product');
  await tap('Archive product');
  await tap('Yes, archive');
  await tap('Restore product');
  await see('Move stock');

  await reopen('stock/warehouses');
  await tap(/^Gudang Utama/);
  await type('Warehouse name', 'Gudang Pusat');
  await tap('Save');
  await see('Gudang Pusat');
  expect(await movementsOf(company)).toEqual(['in 4', 'in -4']);
});
