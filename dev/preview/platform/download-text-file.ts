import type { ShareTextFile } from '@/platform/sharing/share-text-file';

/** Stands in for the share sheet. */
export const downloadTextFile: ShareTextFile = async ({ fileName, mimeType, text }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new File([text], fileName, { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};
