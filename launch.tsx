import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import type { PhoneAdapters } from './src/native/createAdapters';
import { createServices } from './src/services/createServices';
import { createPlaceSearch } from './src/services/placeSearch';
import type { NativeViews } from './src/types/nativeViews';

/** Starts the app on a phone, for the release entry and the debug one alike. */
export function launch(adapters: PhoneAdapters, views: NativeViews): void {
  const services = createServices({ ...adapters, placeSearch: createPlaceSearch() });
  // Outside React, because a launch in the background draws nothing.
  services.start();
  AppRegistry.registerComponent(name, () => () => <App services={services} views={views} />);
}
