import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { shareFile } from '../fileSharing';
import type { ExportPages } from './printablePages';

const POINTS_PER_MM = 72 / 25.4;

export const exportPages: ExportPages = async ({ html, pageWidthMm, pageHeightMm }, fileName) => {
  const { uri } = await printToFileAsync({
    html,
    // Android declares both options as integers.
    width: Math.round(pageWidthMm * POINTS_PER_MM),
    height: Math.ceil(pageHeightMm * POINTS_PER_MM),
  });
  // expo-print names the file with a UUID, which the recipient would see.
  const generatedFile = new File(uri);
  const content = await generatedFile.bytes();
  generatedFile.delete();
  await shareFile({ fileName, mimeType: 'application/pdf', content });
};
