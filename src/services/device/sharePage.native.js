import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';

/** Makes a PDF of a page, and opens the phone's share sheet with it. */
export async function sharePage(html, title) {
  const {uri} = await printToFileAsync({html});
  await shareAsync(uri, {
    dialogTitle: title,
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}
