import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createIphone } from './src/api/iphone';
import { startApp } from './src/startApp';

// Before any component: Siri and a long move launch the app with no window.
const runtime = startApp(createIphone());

AppRegistry.registerComponent(name, () => () => <App runtime={runtime} />);
