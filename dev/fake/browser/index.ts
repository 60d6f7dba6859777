export { startBrowserFake } from './browserFake';
export { FakeSection } from './FakeSection';
