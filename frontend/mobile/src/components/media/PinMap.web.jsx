export { default } from './PinPlane';
