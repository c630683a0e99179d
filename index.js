import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createServices } from './src/native/createServices';

/** `MainActivity.kt` and `SceneDelegate.swift` pass the build settings as initial props. */
function Root({ apiUrl, appVersion }) {
  const [services] = useState(() => createServices({ apiUrl, appVersion }));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
