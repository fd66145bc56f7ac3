/** The browser preview's entry point. It passes browser stand-ins where index.js passes adapters. */
import {AppRegistry} from 'react-native';
import App from '../App';
import './preview.css';
import {browserDeviceServices} from './standIns';
import {displayArrivingTexts} from './textMessages';

function Preview() {
  return (
    <App apiUrl={location.origin} deviceServices={browserDeviceServices} />
  );
}

AppRegistry.registerComponent('Linkside', () => Preview);
AppRegistry.runApplication('Linkside', {
  rootTag: document.getElementById('root'),
});
displayArrivingTexts();
