import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import { DevRoot } from './dev-root';

// In the browser, react-native-body-highlighter passes native-only props to its SVG paths.
LogBox.ignoreLogs([/Unknown event handler property/, /for a non-boolean attribute/]);

registerRootComponent(DevRoot);
