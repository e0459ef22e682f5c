import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { clearUserData } from "@/stores/clearUserData";
import { createTestServices } from "@test/testServices";

import { phonePdfSharer } from "./pdfSharer";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function listFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, "printed.pdf");
    file.create();
    return { uri: file.uri };
  });
});

it("prints on A4 whatever the system's font scale", async () => {
  await phonePdfSharer.sharePdf({ html: "<p>Report</p>", title: "Report" });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>Report</p>",
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it("shares a PDF that is named after its title", async () => {
  await phonePdfSharer.sharePdf({ html: "", title: "Toothnote report 6 Dec 2026" });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/\/Toothnote report 6 Dec 2026\.pdf$/);
  expect(options.mimeType).toBe("application/pdf");
});

it("keeps only the last shared file", async () => {
  await phonePdfSharer.sharePdf({ html: "", title: "First" });
  await phonePdfSharer.sharePdf({ html: "", title: "Second" });

  expect(listFileNames()).toEqual(["Second.pdf"]);
});

it("leaves no file after clearUserData", async () => {
  await phonePdfSharer.sharePdf({ html: "", title: "Report" });

  await clearUserData(createTestServices({ pdfSharer: phonePdfSharer }));

  expect(listFileNames()).toEqual([]);
});
