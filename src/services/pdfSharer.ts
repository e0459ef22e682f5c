import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

export interface PdfSharer {
  /** Prints `html` on A4 as `<title>.pdf`, and opens the system's share sheet. */
  sharePdf: (document: { html: string; title: string }) => Promise<void>;
  deletePdfs: () => Promise<void>;
}

const A4_SIZE_PT = { width: 595, height: 842 };

function getPdfDirectory(): Directory {
  return new Directory(Paths.cache, "sharedPdfs");
}

async function deletePdfs(): Promise<void> {
  const directory = getPdfDirectory();
  if (directory.exists) directory.delete();
}

export const phonePdfSharer: PdfSharer = {
  async sharePdf({ html, title }) {
    // An Android app may read the file after shareAsync resolves, so the file stays until the next
    // share or the end of the session.
    await deletePdfs();
    const directory = getPdfDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, `${title}.pdf`);

    // Without textZoom, Android applies the system's font scale and the page overflows.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, {
      dialogTitle: title,
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
    });
  },
  deletePdfs,
};
