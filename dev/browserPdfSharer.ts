import type { PdfSharer } from "@/services/pdfSharer";

/** Opens the document in a new tab, from which the browser can print it. */
export const browserPdfSharer: PdfSharer = {
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
  },
  deletePdfs: async () => undefined,
};
