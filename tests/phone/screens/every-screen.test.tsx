import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../../dev/demo/load';
import { fillPath, ROUTE_PARAMETERS_QUERY } from '../../../dev/route-paths';
import { sql } from '../../support/company';
import { hardware, install, reopen } from '../support/app';

const { ROUTES } = jest.requireActual('@/navigation/routes');

const FAILURE_TEXT = /^(This screen stopped working|Could not load this|Sign in)$/;

let routeParameters;

beforeAll(async () => {
  [routeParameters] = await sql(ROUTE_PARAMETERS_QUERY, DEMO_LOGINS.admin);
});

describe.each(Object.entries(DEMO_LOGINS))('with the demo data, the %s', (_, email) => {
  let signedInStorage;

  beforeAll(async () => {
    await install({ email });
    signedInStorage = new Map(hardware.storage);
  });

  test.each(ROUTES.map(({ path }) => path))('opens /%s', async (path) => {
    hardware.storage = new Map(signedInStorage);

    await reopen(fillPath(path, routeParameters));

    await screen.findAllByRole('button');
    await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
    expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
  });
});
