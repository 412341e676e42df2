import settingsFile from './app-settings.json';
import { launch } from './launch';
import { readAppSettings } from './src/config/appSettings';
import { createAdapters } from './src/native/createAdapters';
import { createViews } from './src/native/createViews';

const settings = readAppSettings(settingsFile);

launch(createAdapters(settings), createViews(settings));
