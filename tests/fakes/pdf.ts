export function createFakePdfSharing() {
  const sharedPdfs = [];
  return {
    /** `{ fileName, html }` for each document that reached the share sheet. */
    sharedPdfs,
    readFont: async () => btoa('font'),
    sharePdf: async (document) => void sharedPdfs.push(document),
  };
}
