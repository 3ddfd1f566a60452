import { BaseNavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import {
  createAppNetwork,
  type RenderedApp,
  renderNewInstall,
  renderOnboardedApp,
} from '../helpers/render-app';
import { listControls, listControlsWithoutRoleOrLabel } from './list-controls';
import { renderPopulatedApp } from './render-populated-app';
import { SCREENS } from './screens';

type RouteName = keyof typeof SCREENS;

const routeNames = Object.keys(SCREENS) as RouteName[];
const states = routeNames.flatMap((routeName) =>
  Object.entries(SCREENS[routeName].states ?? {}).map(([description, enterState]) => ({
    routeName,
    description,
    enterState,
  })),
);

function getNavigation(app: RenderedApp) {
  return app.UNSAFE_getByType(BaseNavigationContainer).props.ref.current;
}

async function renderScreen(routeName: RouteName) {
  const setup = await renderPopulatedApp();
  await setup.app.openScreen(routeName, await SCREENS[routeName].getParameters?.(setup));
  await setup.network.settleTraffic();
  return setup;
}

function expectAccessibleControls(app: RenderedApp, routeName: string) {
  expect(getNavigation(app).getCurrentRoute().name).toBe(routeName);
  expect(listControls(screen.UNSAFE_root)).not.toEqual([]);
  expect(listControlsWithoutRoleOrLabel(screen.UNSAFE_root)).toEqual([]);
}

test('every route of the navigator has an entry', async () => {
  const { network, app } = await renderOnboardedApp();
  const newInstall = await renderNewInstall(network);

  const registeredNames = [app, newInstall].flatMap(
    (phone) => getNavigation(phone).getRootState().routeNames,
  );

  expect(new Set(registeredNames)).toEqual(new Set(['Onboarding', ...routeNames]));
});

describe('every control has a role and a label', () => {
  test('on Onboarding', async () => {
    const app = await renderNewInstall(await createAppNetwork());

    expectAccessibleControls(app, 'Onboarding');
  });

  test.each(routeNames)('on %s', async (routeName) => {
    const { app } = await renderScreen(routeName);

    expectAccessibleControls(app, routeName);
  });

  test.each(states)('on $routeName with $description', async ({ routeName, enterState }) => {
    const setup = await renderScreen(routeName);

    await enterState(setup);

    expectAccessibleControls(setup.app, routeName);
  });
});
