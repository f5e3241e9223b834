import { pressControl } from './phone.js';

/** Presses "Choose photos" and picks `jpegBuffers` in the browser's file dialog. */
export async function choosePhotos(page, jpegBuffers) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Choose photos'),
  ]);
  await fileChooser.setFiles(
    jpegBuffers.map((buffer, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}
