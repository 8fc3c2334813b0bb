import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { PhoneApp, startPhone } from './phone/PhoneApp';

startPhone();
AppRegistry.registerComponent(name, () => PhoneApp);
