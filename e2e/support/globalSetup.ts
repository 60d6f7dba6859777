export { startTestStack as default } from '../../dev/stack/testStack';
