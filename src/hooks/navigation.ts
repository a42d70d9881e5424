import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

/** Each screen's props by its name. The route table fills this in. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Routes {}

type Params<Name extends keyof Routes> = object extends Routes[Name]
  ? [Routes[Name]?]
  : [Routes[Name]];

/** The route that holds the modules. Every other screen is stacked above it. */
export const MODULES_ROUTE = 'modules';

export function useOpen() {
  const root = use(NavigationContainerRefContext);
  return <Name extends keyof Routes>(name: Name, ...[params]: Params<Name>) => {
    const isStacked = root?.getRootState()?.routeNames.includes(name);
    root?.dispatch(
      isStacked
        ? CommonActions.navigate(name, params as object)
        : CommonActions.navigate(MODULES_ROUTE, { screen: name, params }, { pop: true }),
    );
  };
}

export function useGoBack() {
  const root = use(NavigationContainerRefContext);
  return () => root?.goBack();
}
