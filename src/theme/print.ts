/** In points. */
export const A4_PAGE = { width: 595, height: 842, margin: 36 };
