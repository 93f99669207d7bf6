export type PdfSharing = object;
export const pdfSharing: PdfSharing = {};
