import 'reflect-metadata';
import { registerRootComponent } from 'expo';
import { App } from './src/app';
import { runInBackground } from './src/services/device/background-work';
import { syncInBackground } from './src/stores/trips/background-sync';

runInBackground(syncInBackground);
registerRootComponent(App);
