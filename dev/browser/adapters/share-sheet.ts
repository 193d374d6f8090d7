import type {ShareSheet} from '../../../services/ports';
import {device} from '../device';

/** Shares by downloading. */
export const shareSheet: ShareSheet = {
  async share(files) {
    device.change({lastShared: files.map(file => file.name)});
    for (const {name, mimeType, content} of files) {
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(
        new Blob([content.slice()], {type: mimeType}),
      );
      link.click();
      URL.revokeObjectURL(link.href);
    }
    return 'shared';
  },
};
