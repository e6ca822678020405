import {download} from './download.js';

/** A browser has no share sheet, so it saves the page, to print or send. */
export const sharePage = async html =>
  download('medicines.html', 'text/html', html);
