export * from './keypad';
