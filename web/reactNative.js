// What `react-native` means in the browser.
export * from 'react-native-web';
export { TextInput } from './TextInput';
