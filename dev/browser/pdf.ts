export const browserPdfSharing = {};
