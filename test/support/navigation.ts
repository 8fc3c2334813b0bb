import type { Page } from '@playwright/test';
import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';

/** Connects to the app's navigation container, found in the React fiber tree above the visible tab bar. */
export async function getNavigator(page: Page) {
  const container = await page.getByRole('tablist').evaluateHandle((tabBar) => {
    let fiber = Object.entries(tabBar).find(([key]) => key.startsWith('__reactFiber'))![1];
    while (!fiber.memoizedProps?.value?.resetRoot) fiber = fiber.return;
    return fiber.memoizedProps.value as NavigationContainerRef<ParamListBase>;
  });
  const rootState = await container.evaluate((navigation) => navigation.getRootState());
  const tabNames = rootState.routes[0]!.state!.routeNames!;

  return {
    routeNames: [...tabNames, ...rootState.routeNames.filter((name) => name !== 'Tabs')],

    /** Resets the stack so that `name` is the focused route, and waits until the previous screen has unmounted. */
    async openRoute(name: string, params: object = {}) {
      const routes = tabNames.includes(name)
        ? [{ name: 'Tabs', params: { screen: name } }]
        : [{ name: 'Tabs' }, { name, params }];
      const previousHeading = await page.getByRole('heading').first().elementHandle();
      await container.evaluate((navigation, state) => navigation.resetRoot(state), { routes });
      await previousHeading!.waitForElementState('hidden');
    },
  };
}
