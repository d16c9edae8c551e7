// The worker's entry when the server runs from source. The build writes a bundle of the same name.
import { register } from 'tsx/esm/api';

register();
export default (await import('./previewJob.ts')).default;
