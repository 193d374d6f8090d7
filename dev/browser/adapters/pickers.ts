import type {
  DocumentPicker,
  PhotoPicker,
  PickedPhoto,
} from '../../../services/ports';
import {device} from '../device';

const JPEG = {type: 'image/jpeg', quality: 0.8};

/** Empty when the dialog is cancelled. */
function chooseFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

/** Decoding turns the picture upright, and encoding leaves its metadata behind. */
async function toJpeg(file: File, maxSidePx: number): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const uri = URL.createObjectURL(await canvas.convertToBlob(JPEG));
  return {uri, width, height};
}

export const photoPicker: PhotoPicker = {
  async pick({source, maxSidePx, limit}) {
    const {camera} = device.read();
    if (source === 'camera' && camera !== 'allowed') {
      return {photos: [], problem: camera === 'denied' ? 'denied' : 'noCamera'};
    }
    const chosen = await chooseFiles({
      accept: 'image/*',
      multiple: source === 'library' && limit > 1,
    });
    const read = await Promise.all(
      chosen
        .slice(0, limit)
        .map(file => toJpeg(file, maxSidePx).catch(() => null)),
    );
    return {
      photos: read.filter(photo => photo !== null),
      problem: read.includes(null) ? 'unreadable' : null,
    };
  },
};

export const documentPicker: DocumentPicker = {
  async pickText({maxBytes}) {
    const [file] = await chooseFiles({multiple: false});
    if (!file) {
      return {outcome: 'cancelled'};
    }
    return file.size > maxBytes
      ? {outcome: 'tooLarge', name: file.name}
      : {outcome: 'picked', name: file.name, text: await file.text()};
  },
};
